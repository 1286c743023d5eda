import { resetRequestInputSchema } from '@glimmerlane/core/model/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EMAIL_FIELD } from '../components/account/fieldProps';
import { useAccountForm } from '../components/account/useAccountForm';
import { AppText } from '../components/kit/AppText';
import { FormTextField } from '../components/kit/FormTextField';
import { Screen } from '../components/kit/Screen';
import type { ScreenProps } from '../navigation/routes';
import { useServices } from '../state/hooks';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const { control, footer, submitForm } = useAccountForm({
    schema: resetRequestInputSchema,
    defaultValues: { email: route.params.email },
    submitLabel: t('account.sendCode'),
    async onSubmit({ email }) {
      await api.requestPasswordReset({ email });
      navigation.navigate('ResetPassword', { email });
    },
  });

  return (
    <Screen title={t('account.resetTitle')} footer={footer}>
      <AppText color="quietText">{t('account.resetIntro')}</AppText>
      <FormTextField
        {...EMAIL_FIELD}
        control={control}
        name="email"
        label={t('account.email')}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
