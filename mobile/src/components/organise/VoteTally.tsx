import type { VoteResults } from '@glimmerlane/core/model/vote';
import { findWinners } from '@glimmerlane/core/rules/voteWinners';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import { AppText } from '../kit/AppText';
import { layout } from '../kit/layout';
import { ProgressBar } from '../kit/ProgressBar';
import { Row } from '../kit/Row';
import { bodyStyles } from '../kit/ScreenBody';
import { Tag } from '../kit/Tag';

interface VoteTallyProps {
  results: VoteResults;
  header: ReactElement;
}

/** The votes for each stop, most first. */
export function VoteTally({ results, header }: VoteTallyProps): ReactElement {
  const { t } = useTranslation();
  const counts = [...results.counts].sort((first, second) => second.votes - first.votes);
  const totalVotes = counts.reduce((total, count) => total + count.votes, 0);
  const winners = findWinners(counts);
  const winnerLabel = t(
    `organise.voting.${results.votingState === 'closed' ? 'winner' : 'leading'}`,
  );
  return (
    <FlatList
      focusable
      data={counts}
      keyExtractor={count => count.stopId}
      contentContainerStyle={bodyStyles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <AppText role="heading" variant="heading">
            {t('organise.voting.total', { count: totalVotes })}
          </AppText>
        </View>
      }
      renderItem={({ item }) => (
        <View style={styles.count}>
          <Row>
            <AppText style={layout.fill}>{item.stopName}</AppText>
            <AppText variant="label">
              {t('organise.voting.voteCount', { count: item.votes })}
            </AppText>
          </Row>
          <ProgressBar
            accessibilityLabel={item.stopName}
            progress={item.votes / Math.max(1, totalVotes)}
          />
          {winners.includes(item) && <Tag icon="trophy" tone="warning" label={winnerLabel} />}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  count: { gap: spacing.sm },
});
