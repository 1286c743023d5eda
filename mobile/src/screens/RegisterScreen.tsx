import { registerInputSchema } from '@glimmerlane/core/model/account';
import { LIMITS } from '@glimmerlane/core/model/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EMAIL_FIELD, NEW_PASSWORD_FIELD, NON_FINAL_FIELD } from '../components/account/fieldProps';
import { useAccountForm } from '../components/account/useAccountForm';
import { useCompleteSignIn } from '../components/account/useCompleteSignIn';
import { FormTextField } from '../components/kit/FormTextField';
import { Screen } from '../components/kit/Screen';
import { useServices } from '../state/hooks';

export function RegisterScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const completeSignIn = useCompleteSignIn();
  const { control, footer, setFocus, submitForm } = useAccountForm({
    schema: registerInputSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    submitLabel: t('account.registerSubmit'),
    onSubmit: values => api.register(values).then(completeSignIn),
  });

  return (
    <Screen title={t('account.register')} footer={footer}>
      <FormTextField
        {...NON_FINAL_FIELD}
        control={control}
        name="displayName"
        label={t('account.displayName')}
        hint={t('account.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        {...EMAIL_FIELD}
        {...NON_FINAL_FIELD}
        control={control}
        name="email"
        label={t('account.email')}
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD}
        control={control}
        name="password"
        label={t('account.password')}
        hint={t('account.passwordHint', { count: LIMITS.minPasswordLength })}
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
