import type { Bounds } from '@glimmerlane/core/model/geometry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/stack';
import { overviewRequested } from '../../state/explore/exploreSlice';
import { useAppDispatch } from '../../state/hooks';
import { EmptyState } from '../kit/EmptyState';
import { LoadingState } from '../kit/LoadingState';
import type { VisibleTrails } from './useVisibleTrails';

interface NoTrailsStateProps {
  status: VisibleTrails['status'];
  /** Of the trails elsewhere, if there are any. */
  trailBounds: Bounds | null;
  onRetry(): void;
}

export function NoTrailsState({ status, trailBounds, onRetry }: NoTrailsStateProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();

  if (status === 'loading') return <LoadingState />;
  if (status === 'offline') {
    return (
      <EmptyState
        title={t('common.offlineTitle')}
        message={t('explore.nothingSaved')}
        action={{
          variant: 'secondary',
          label: t('common.retry'),
          icon: 'refresh',
          onPress: onRetry,
        }}
      />
    );
  }

  const action = trailBounds
    ? { label: t('explore.showAllTrails'), onPress: () => dispatch(overviewRequested(trailBounds)) }
    : {
        label: t('explore.createTrail'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Organise' }),
      };
  return (
    <EmptyState
      title={t('explore.emptyTitle')}
      message={t(trailBounds ? 'explore.trailsElsewhere' : 'explore.noTrailsAnywhere')}
      action={{ variant: 'secondary', ...action }}
    />
  );
}
