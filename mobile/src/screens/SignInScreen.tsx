import { loginInputSchema } from '@glimmerlane/core/model/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CURRENT_PASSWORD_FIELD,
  EMAIL_FIELD,
  NON_FINAL_FIELD,
} from '../components/account/fieldProps';
import { useAccountForm } from '../components/account/useAccountForm';
import { useCompleteSignIn } from '../components/account/useCompleteSignIn';
import { GuidePortrait } from '../components/guide/GuidePortrait';
import { AppText } from '../components/kit/AppText';
import { Button } from '../components/kit/Button';
import { FormTextField } from '../components/kit/FormTextField';
import { layout } from '../components/kit/layout';
import { Row } from '../components/kit/Row';
import { Screen } from '../components/kit/Screen';
import type { ScreenProps } from '../navigation/routes';
import { useAppSelector, useServices } from '../state/hooks';
import { selectHasSessionExpired } from '../state/session/sessionSlice';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const hasExpired = useAppSelector(selectHasSessionExpired);
  const completeSignIn = useCompleteSignIn();
  const { control, footer, getValues, setFocus, submitForm } = useAccountForm({
    schema: loginInputSchema,
    defaultValues: { email: '', password: '' },
    submitLabel: t('account.signIn'),
    onSubmit: values => api.logIn(values).then(completeSignIn),
  });

  return (
    <Screen title={t('account.signIn')} footer={footer}>
      <Row>
        <GuidePortrait guide="santa" size={72} />
        <AppText color="quietText" style={layout.fill}>
          {t(hasExpired ? 'account.expired' : 'account.signInIntro')}
        </AppText>
      </Row>
      <FormTextField
        {...EMAIL_FIELD}
        {...NON_FINAL_FIELD}
        control={control}
        name="email"
        label={t('account.email')}
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...CURRENT_PASSWORD_FIELD}
        control={control}
        name="password"
        label={t('account.password')}
        onSubmitEditing={submitForm}
      />
      <Button
        variant="secondary"
        label={t('account.register')}
        onPress={() => navigation.navigate('Register')}
      />
      <Button
        variant="plain"
        label={t('account.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
      />
    </Screen>
  );
}
