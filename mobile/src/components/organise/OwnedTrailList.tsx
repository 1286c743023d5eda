import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useStackNavigation } from '../../navigation/stack';
import { selectOwnedTrails, selectTrailList } from '../../state/drafts/trailListSelectors';
import { useAppSelector } from '../../state/hooks';
import { useRefreshOwnedTrailsQuery } from '../../state/queries/organiserQueries';
import { useRefetchOnFocus } from '../../state/queries/useRefetchOnFocus';
import { selectUserId } from '../../state/session/sessionSlice';
import { Banner } from '../kit/Banner';
import { EmptyState } from '../kit/EmptyState';
import { ErrorState } from '../kit/ErrorState';
import { LoadingState } from '../kit/LoadingState';
import { bodyStyles } from '../kit/ScreenBody';
import { ExpiredSessionBanner } from './ExpiredSessionBanner';
import { OwnedTrailCard } from './OwnedTrailCard';
import { useFocusedSelector } from './useFocusedSelector';

export function OwnedTrailList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const hasReceivedList = useAppSelector(state => selectOwnedTrails(state) !== undefined);
  const trails = useFocusedSelector(selectTrailList);
  const { error, refetch } = useRefreshOwnedTrailsQuery(undefined, { skip: !isSignedIn });
  const [isRefreshing, setIsRefreshing] = useState(false);
  useRefetchOnFocus(refetch, isSignedIn);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  function renderBanner(): ReactElement | null {
    if (!isSignedIn) return <ExpiredSessionBanner />;
    if (!error || trails.length === 0) return null;
    return <Banner icon="cloud-off-outline" message={t('organise.list.offline')} />;
  }

  function renderEmptyList(): ReactElement {
    if (isSignedIn && !hasReceivedList) {
      return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
    }
    return (
      <EmptyState
        icon="map-marker-path"
        title={t('organise.list.emptyTitle')}
        message={t('organise.list.emptyMessage')}
      />
    );
  }

  return (
    <FlatList
      data={trails}
      contentContainerStyle={bodyStyles.content}
      refreshing={isRefreshing}
      onRefresh={isSignedIn ? refreshList : undefined}
      ListHeaderComponent={renderBanner()}
      ListEmptyComponent={renderEmptyList()}
      renderItem={({ item }) => (
        <OwnedTrailCard
          trail={item}
          onPress={() => navigation.navigate('TrailEditor', { trailId: item.id })}
        />
      )}
    />
  );
}
