import { passwordResetInputSchema } from '@glimmerlane/core/model/account';
import { LIMITS } from '@glimmerlane/core/model/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NEW_PASSWORD_FIELD } from '../components/account/fieldProps';
import { useAccountForm } from '../components/account/useAccountForm';
import { useCompleteSignIn } from '../components/account/useCompleteSignIn';
import { Banner } from '../components/kit/Banner';
import { Button } from '../components/kit/Button';
import { FormTextField } from '../components/kit/FormTextField';
import { Screen } from '../components/kit/Screen';
import type { ScreenProps } from '../navigation/routes';
import { useServices } from '../state/hooks';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const { api } = useServices();
  const completeSignIn = useCompleteSignIn();
  const { control, footer, submitForm } = useAccountForm({
    schema: passwordResetInputSchema,
    defaultValues: { email, code: '', password: '' },
    submitLabel: t('account.resetSubmit'),
    onSubmit: values => api.resetPassword(values).then(completeSignIn),
  });

  return (
    <Screen title={t('account.resetTitle')} footer={footer}>
      <Banner icon="email-outline" message={t('account.codeSent', { email })} />
      <FormTextField
        control={control}
        name="code"
        label={t('account.code')}
        autoComplete="one-time-code"
        inputMode="numeric"
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD}
        control={control}
        name="password"
        label={t('account.newPassword')}
        hint={t('account.passwordHint', { count: LIMITS.minPasswordLength })}
        onSubmitEditing={submitForm}
      />
      <Button variant="plain" label={t('account.requestNewCode')} onPress={navigation.goBack} />
    </Screen>
  );
}
