import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountButton } from '../components/account/AccountButton';
import { FavouriteGroupCard } from '../components/favourites/FavouriteGroupCard';
import { EmptyState } from '../components/kit/EmptyState';
import { TabScreen } from '../components/kit/TabScreen';
import { useStackNavigation } from '../navigation/stack';
import { selectFavouriteGroups } from '../state/favourites/favouritesSlice';
import { useAppSelector } from '../state/hooks';
import { useRefetchOnFocus } from '../state/queries/useRefetchOnFocus';
import { useListOwnVotesQuery } from '../state/queries/voteQueries';
import { selectUserId } from '../state/session/sessionSlice';

export function FavouritesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const groups = useAppSelector(selectFavouriteGroups);
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const { currentData: ownVotes, refetch } = useListOwnVotesQuery(undefined, { skip: !isSignedIn });
  useRefetchOnFocus(refetch, isSignedIn);

  return (
    <TabScreen title={t('common.tabs.Favourites')} headerAction={<AccountButton />}>
      {groups.length === 0 && (
        <EmptyState
          icon="heart-outline"
          title={t('favourites.emptyTitle')}
          message={t('favourites.emptyMessage')}
          action={{
            label: t('common.findTrail'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Explore' }),
          }}
        />
      )}
      {groups.map(group => (
        <FavouriteGroupCard
          key={group.trailId}
          group={group}
          votedStopId={ownVotes?.votes.find(vote => vote.trailId === group.trailId)?.stopId}
        />
      ))}
    </TabScreen>
  );
}
