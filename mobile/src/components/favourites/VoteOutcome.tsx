import type { VotingState } from '@glimmerlane/core/model/trail';
import { findWinners } from '@glimmerlane/core/rules/voteWinners';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetVoteResultsQuery } from '../../state/queries/voteQueries';
import { colors } from '../../theme/theme';
import { AppText } from '../kit/AppText';
import { Banner } from '../kit/Banner';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { layout } from '../kit/layout';
import { Row } from '../kit/Row';

interface VoteOutcomeProps {
  trailId: string;
  votingState: VotingState;
}

/** Says that voting is open, or names the winner once it has closed. */
export function VoteOutcome({ trailId, votingState }: VoteOutcomeProps): ReactElement | null {
  const { t } = useTranslation();
  const { currentData: results } = useGetVoteResultsQuery(trailId, {
    skip: votingState !== 'closed',
  });
  if (votingState === 'open')
    return <Banner icon="vote-outline" message={t('favourites.openNotice')} />;

  const winners = findWinners(results?.counts ?? []);
  if (winners.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Row>
        <Icon name="trophy" size={36} color="gold" />
        <View style={layout.fill}>
          <AppText variant="caption" color="gold">
            {t('favourites.winner', { count: winners.length })}
          </AppText>
          {winners.map(winner => (
            <AppText key={winner.stopId} variant="label">
              {winner.stopName}
            </AppText>
          ))}
          <AppText variant="caption" color="quietText">
            {t('favourites.voteCount', { count: winners[0].votes })}
          </AppText>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.gold, borderWidth: 1 },
});
