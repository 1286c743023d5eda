import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/stack';
import { useAppSelector } from '../../state/hooks';
import { selectHasSessionExpired, selectUserId } from '../../state/session/sessionSlice';
import { IconButton } from '../kit/IconButton';

export function AccountButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);
  return (
    <IconButton
      icon={isSignedIn ? 'account-check' : 'account-outline'}
      accessibilityLabel={t('account.title')}
      onPress={() => navigation.navigate(isSignedIn || hasSessionExpired ? 'Account' : 'SignIn')}
    />
  );
}
