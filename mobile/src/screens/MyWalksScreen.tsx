import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../components/kit/LoadingState';
import { TabScreen } from '../components/kit/TabScreen';

export function MyWalksScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.MyWalks')}>
      <LoadingState />
    </TabScreen>
  );
}
