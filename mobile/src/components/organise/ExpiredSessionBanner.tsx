import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/stack';
import { Banner } from '../kit/Banner';

export function ExpiredSessionBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Banner
      tone="warning"
      message={t('organise.sync.signedOut')}
      action={{ label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
