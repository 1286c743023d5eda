import { listNextLegLines } from '@glimmerlane/core/walk/manualGuidance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import type { WalkProps } from '../../navigation/withWalk';
import { useAppSelector, useWalkController } from '../../state/hooks';
import { selectIsSpeaking, selectPlayingLineId } from '../../state/walks/guidanceSlice';
import { spacing, targetSizes } from '../../theme/theme';
import { GuidePortrait } from '../guide/GuidePortrait';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import type { IconName } from '../kit/Icon';
import { IconButton } from '../kit/IconButton';
import { layout } from '../kit/layout';
import { Row } from '../kit/Row';
import { Touchable } from '../kit/Touchable';
import { TURN_ICONS } from './TurnIndicator';

const TRIGGER_ICONS = {
  turn: 'arrow-up-thick',
  approachStop: 'home-variant',
  busyRoad: 'alert',
  finish: 'flag-checkered',
} satisfies Record<string, IconName>;

const MAX_HEIGHT_FRACTION = 0.3;

/** Without location, the next leg's directions are a list that the family can read or play. */
export function ManualDirectionsCard({ walk, pack }: WalkProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { playLines } = useWalkController();
  const isSpeaking = useAppSelector(selectIsSpeaking);
  const playingLineId = useAppSelector(selectPlayingLineId);
  const lines = listNextLegLines(pack, walk);

  return (
    <Card isFloating style={[styles.card, { maxHeight: height * MAX_HEIGHT_FRACTION }]}>
      <Row>
        <GuidePortrait guide={walk.guide} size={56} mood={isSpeaking ? 'speaking' : 'idle'} />
        {lines.length === 0 ? (
          <AppText maxFontSizeMultiplier={1.4} style={layout.fill}>
            {t('walk.noDirections')}
          </AppText>
        ) : (
          <>
            <AppText role="heading" variant="label" maxFontSizeMultiplier={1.4} style={layout.fill}>
              {t('walk.directionsTitle')}
            </AppText>
            <IconButton
              icon="play"
              size="large"
              accessibilityLabel={t('walk.playDirections')}
              onPress={() =>
                playLines(
                  walk.id,
                  lines.map(line => line.id),
                )
              }
            />
          </>
        )}
      </Row>
      <ScrollView key={walk.visitedStopIds.length} persistentScrollbar>
        {lines.map(line => (
          <Touchable
            key={line.id}
            onPress={() => playLines(walk.id, [line.id])}
            style={styles.line}
          >
            <Icon
              name={line.direction ? TURN_ICONS[line.direction] : TRIGGER_ICONS[line.triggerType]}
              color="gold"
            />
            <AppText color={line.id === playingLineId ? 'gold' : 'text'} style={layout.fill}>
              {line.text}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.sm },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: targetSizes.large,
    padding: spacing.xs,
  },
});
