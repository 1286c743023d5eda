import type { Walk } from '@glimmerlane/core/model/walk';
import { getCollectedLetters } from '@glimmerlane/core/rules/magicWord';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../navigation/stack';
import type { WalkProps } from '../../navigation/withWalk';
import { useAppSelector } from '../../state/hooks';
import { selectPack } from '../../state/packs/packsSlice';
import { useGetTrailQuery } from '../../state/queries/trailQueries';
import { useRefetchOnFocus } from '../../state/queries/useRefetchOnFocus';
import { formatDate } from '../../text/format';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { layout } from '../kit/layout';
import { ProgressBar } from '../kit/ProgressBar';
import { Row } from '../kit/Row';
import { ResumeWalkActions } from '../launch/ResumeWalkActions';
import { formatLetterSummary } from '../word/letterText';
import { DeleteWalkButton } from './DeleteWalkButton';
import { TrailCardHeader } from './TrailCardHeader';

function WalkProgress({ walk, pack }: WalkProps): ReactElement {
  const { t } = useTranslation();
  const visitedCount = walk.visitedStopIds.length;
  const label = t('walk.visitedCount', { visitedCount, stopCount: pack.stops.length });
  return (
    <>
      <Row isWrapping style={styles.progressLabels}>
        <AppText variant="caption">{label}</AppText>
        <AppText variant="label" color="gold" style={layout.shrink}>
          {formatLetterSummary(getCollectedLetters(pack, walk.visitedStopIds))}
        </AppText>
      </Row>
      <ProgressBar accessibilityLabel={label} progress={visitedCount / pack.stops.length} />
    </>
  );
}

export function WalkCard({ walk }: { walk: Walk }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const pack = useAppSelector(state => selectPack(state, walk));
  const canOpenFinish = walk.state === 'finished' && pack !== undefined;
  const { data: publishedTrail, refetch } = useGetTrailQuery(walk.trailId, { skip: canOpenFinish });
  useRefetchOnFocus(refetch, !canOpenFinish);

  const trail = pack ?? publishedTrail;
  const name = trail?.name ?? t('myWalks.unknownTrail');
  const subtitle = walk.finishedAt
    ? t('myWalks.finishedOn', { date: formatDate(walk.finishedAt) })
    : t('myWalks.startedOn', { date: formatDate(walk.startedAt) });
  const deleteButton = <DeleteWalkButton walkId={walk.id} trailName={name} />;

  function openFinishedWalk(): void {
    // A walk that finished in a pocket still has Stop Arrived pages, which Walk shows first.
    navigation.navigate(walk.unseenStopIds.length > 0 ? 'Walk' : 'Finish', { walkId: walk.id });
  }

  return (
    <Card>
      <TrailCardHeader name={name} subtitle={subtitle} routeOutline={trail?.routeOutline} />
      {pack && <WalkProgress walk={walk} pack={pack} />}
      {canOpenFinish ? (
        <Row gap="sm">
          <Button
            label={t('myWalks.open')}
            accessibilityLabel={t('myWalks.openNamed', { name })}
            variant="secondary"
            size="large"
            onPress={openFinishedWalk}
            style={layout.fill}
          />
          {deleteButton}
        </Row>
      ) : (
        <ResumeWalkActions
          walk={walk}
          guide={walk.guide}
          publishedVersion={publishedTrail?.packVersion ?? walk.packVersion}
        >
          {deleteButton}
        </ResumeWalkActions>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  progressLabels: { justifyContent: 'space-between' },
});
