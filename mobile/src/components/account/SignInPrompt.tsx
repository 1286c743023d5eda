import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/stack';
import { EmptyState } from '../kit/EmptyState';
import type { IconName } from '../kit/Icon';

interface SignInPromptProps {
  title: string;
  message: string;
  icon?: IconName;
}

/** Takes the place of content that needs an account. */
export function SignInPrompt({
  title,
  message,
  icon = 'account-outline',
}: SignInPromptProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={message}
      action={{ label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
