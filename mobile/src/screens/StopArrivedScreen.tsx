import { getCollectedLetters } from '@glimmerlane/core/rules/magicWord';
import { listChapters } from '@glimmerlane/core/rules/story';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Celebration } from '../components/arrival/Celebration';
import { FavouriteButton } from '../components/favourites/FavouriteButton';
import { AppText } from '../components/kit/AppText';
import { Button } from '../components/kit/Button';
import { Card } from '../components/kit/Card';
import { layout } from '../components/kit/layout';
import { Row } from '../components/kit/Row';
import { Screen } from '../components/kit/Screen';
import { TitledCard } from '../components/kit/TitledCard';
import { TakePhotoButton } from '../components/photo/TakePhotoButton';
import { ChapterPage } from '../components/story/ChapterPage';
import { HoldHandsCard } from '../components/walk/HoldHandsCard';
import { WordTiles } from '../components/word/WordTiles';
import type { WalkScreenProps } from '../navigation/withWalk';
import { useAppSelector, useWalkController } from '../state/hooks';
import { selectIsHoldHandsCardVisible } from '../state/walks/guidanceSlice';

export function StopArrivedScreen({
  navigation,
  route,
  walk,
  pack,
}: WalkScreenProps<'StopArrived'>): ReactElement {
  const { walkId, stopId } = route.params;
  const { t } = useTranslation();
  const { acknowledgeArrival } = useWalkController();
  const isHoldHandsCardVisible = useAppSelector(selectIsHoldHandsCardVisible);
  const [isNewArrival] = useState(walk.unseenStopIds.includes(stopId));

  // Continue and the system's Back both acknowledge the page; a killed app shows it again.
  useEffect(
    () => navigation.addListener('beforeRemove', () => acknowledgeArrival(walkId, stopId)),
    [acknowledgeArrival, navigation, stopId, walkId],
  );

  const stop = pack.stops.find(({ id }) => id === stopId);
  if (!stop) throw new Error(`Stop ${stopId} is not in pack version ${pack.packVersion}`);
  const chapter = listChapters(pack.stops).find(candidate => candidate.stopId === stopId);
  // The letters of pages still in the queue stay hidden until those pages reveal them.
  const revealedStopIds = walk.visitedStopIds.filter(
    id => id === stopId || !walk.unseenStopIds.includes(id),
  );
  const stopReference = { trailId: pack.id, trailName: pack.name, stopId, stopName: stop.name };

  function continueWalk(): void {
    const queuedStopId = walk.unseenStopIds.find(id => id !== stopId);
    if (queuedStopId) navigation.replace('StopArrived', { walkId, stopId: queuedStopId });
    else navigation.goBack();
  }

  const footer = (
    <>
      {isHoldHandsCardVisible && <HoldHandsCard />}
      {stop.isPhotoPoint && <TakePhotoButton walkId={walkId} {...stopReference} />}
      <Row gap="sm">
        <FavouriteButton stop={stopReference} size="large" />
        <Button
          label={t('walk.arrival.continue')}
          size="large"
          onPress={continueWalk}
          style={layout.fill}
        />
      </Row>
    </>
  );

  return (
    <Screen footer={footer}>
      <Celebration
        guide={walk.guide}
        overline={t('walk.arrival.position', { order: stop.order, stopCount: pack.stops.length })}
        title={stop.name}
        hasBurst={isNewArrival}
      />
      {pack.magicWord !== null && stop.letterIndex !== null && (
        <Card>
          <AppText variant="label" isCentered>
            {t('walk.arrival.letterFound')}
          </AppText>
          <WordTiles
            letters={getCollectedLetters(pack, revealedStopIds)}
            landingIndex={isNewArrival ? stop.letterIndex : null}
          />
        </Card>
      )}
      {stop.lookFor !== '' && (
        <TitledCard icon="binoculars" title={t('walk.arrival.lookFor')}>
          <AppText>{stop.lookFor}</AppText>
        </TitledCard>
      )}
      {chapter && <ChapterPage walk={walk} pack={pack} chapter={chapter} />}
      {stop.about !== '' && (
        <TitledCard icon="string-lights" title={t('walk.arrival.about')}>
          <AppText>{stop.about}</AppText>
        </TitledCard>
      )}
    </Screen>
  );
}
