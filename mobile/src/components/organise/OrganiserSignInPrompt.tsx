import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '../account/SignInPrompt';

export function OrganiserSignInPrompt(): ReactElement {
  const { t } = useTranslation();
  return (
    <SignInPrompt
      icon="home-edit-outline"
      title={t('organise.list.signedOutTitle')}
      message={t('organise.list.signedOutMessage')}
    />
  );
}
