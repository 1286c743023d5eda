import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/kit/EmptyState';
import { ErrorState } from '../components/kit/ErrorState';
import { LoadingState } from '../components/kit/LoadingState';
import { Screen } from '../components/kit/Screen';
import { TrailOverview } from '../components/trail/TrailOverview';
import { useTrailDetail } from '../components/trail/useTrailDetail';
import type { ScreenProps } from '../navigation/routes';

export function TrailDetailScreen({ navigation, route }: ScreenProps<'TrailDetail'>): ReactElement {
  const { t } = useTranslation();
  const detail = useTrailDetail(route.params.trailId);
  if (detail.status === 'available') return <TrailOverview key={detail.trail.id} {...detail} />;

  return (
    <Screen title={t('trail.title')}>
      {detail.status === 'loading' && <LoadingState />}
      {detail.status === 'failed' && <ErrorState error={detail.error} onRetry={detail.retry} />}
      {detail.status === 'notFound' && (
        <EmptyState
          icon="map-marker-question-outline"
          title={t('trail.notFoundTitle')}
          message={t('trail.notFoundMessage')}
          action={{
            label: t('common.findTrail'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
          }}
        />
      )}
    </Screen>
  );
}
