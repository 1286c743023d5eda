import type { VotingState } from '@glimmerlane/core/model/trail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toApiFailure } from '../../api/ApiError';
import { useStackNavigation } from '../../navigation/stack';
import { selectIsOnline } from '../../state/device/deviceSlice';
import type { FavouriteGroup } from '../../state/favourites/favouritesSlice';
import { useAppSelector } from '../../state/hooks';
import { useGetTrailQuery } from '../../state/queries/trailQueries';
import { useRefetchOnFocus } from '../../state/queries/useRefetchOnFocus';
import { colors, spacing } from '../../theme/theme';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { Row } from '../kit/Row';
import { Tag } from '../kit/Tag';
import { FavouriteButton } from './FavouriteButton';
import { VoteButton } from './VoteButton';
import { VoteOutcome } from './VoteOutcome';

interface FavouriteGroupCardProps {
  group: FavouriteGroup;
  votedStopId: string | undefined;
}

function useVotingStatus(trailId: string): VotingState | 'loading' | 'offline' | 'unpublished' {
  const isOnline = useAppSelector(selectIsOnline);
  const { data: trail, error, refetch } = useGetTrailQuery(trailId);
  useRefetchOnFocus(refetch);
  if (error && toApiFailure(error).code === 'not_found') return 'unpublished';
  if (error || !isOnline) return 'offline';
  return trail?.votingState ?? 'loading';
}

export function FavouriteGroupCard({
  group: { trailId, trailName, favourites },
  votedStopId,
}: FavouriteGroupCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const votingStatus = useVotingStatus(trailId);
  return (
    <Card style={styles.card}>
      <ListRow
        title={trailName}
        subtitle={t(`favourites.voting.${votingStatus}`)}
        onPress={() => navigation.navigate('TrailDetail', { trailId })}
      />
      {votingStatus === 'closed' && <VoteOutcome trailId={trailId} votingState="closed" />}
      {favourites.map(favourite => (
        <Row key={favourite.stopId} isWrapping style={styles.row}>
          <FavouriteButton stop={favourite} />
          <AppText style={styles.name}>{favourite.stopName}</AppText>
          <View>
            {favourite.stopId === votedStopId ? (
              <Tag icon="check-circle" tone="success" label={t('favourites.yourVote')} />
            ) : (
              <VoteButton stop={favourite} isDisabled={votingStatus !== 'open'} />
            )}
          </View>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  row: {
    justifyContent: 'flex-end',
    paddingTop: spacing.md,
    borderTopColor: colors.border,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  name: { flexBasis: 100, flexGrow: 1, flexShrink: 1 },
});
