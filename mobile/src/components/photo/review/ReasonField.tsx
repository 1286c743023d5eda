import { LIMITS } from '@glimmerlane/core/model/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../kit/TextField';
import type { TextFieldProps } from '../../kit/TextField';

export function ReasonField(
  fieldProps: Pick<TextFieldProps, 'value' | 'onChangeText'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('photo.review.reason')}
      placeholder={t('photo.review.reasonPlaceholder')}
      maxLength={LIMITS.maxRejectReasonLength}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
