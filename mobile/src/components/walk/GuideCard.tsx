import type { Guide } from '@glimmerlane/core/model/guide';
import type { Guidance } from '@glimmerlane/core/walk/guidance';
import { t } from 'i18next';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { selectCaption, selectIsSpeaking } from '../../state/walks/guidanceSlice';
import { formatDistance } from '../../text/format';
import { spacing } from '../../theme/theme';
import { GuidePortrait } from '../guide/GuidePortrait';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { layout } from '../kit/layout';
import { useIsCompactScreen } from '../kit/useIsCompactScreen';
import { TurnIndicator } from './TurnIndicator';
import { useGuidanceValue } from './useGuidanceValue';
import { useVisibleSelector } from './useVisibleSelector';

interface GuideCardProps {
  walkId: string;
  guide: Guide;
  isActive: boolean;
}

const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

function describeDirectLine({ directLine }: Guidance): string | null {
  if (!directLine) return null;
  const pointIndex =
    Math.round((directLine.bearingDeg / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length;
  return t('walk.directLine', {
    distance: formatDistance(directLine.distanceM),
    compassPoint: t(`walk.compassPoints.${COMPASS_POINTS[pointIndex]}`),
  });
}

/** The guide's portrait, their latest line and the next turn. */
export const GuideCard = memo(function GuideCard({
  walkId,
  guide,
  isActive,
}: GuideCardProps): ReactElement {
  const isCompact = useIsCompactScreen();
  const spokenCaption = useVisibleSelector(selectCaption);
  const isSpeaking = useVisibleSelector(selectIsSpeaking);
  const directLineCaption = useGuidanceValue(walkId, describeDirectLine);
  const caption = directLineCaption ?? spokenCaption ?? t(`walk.idleCaption.${guide}`);
  return (
    <Card isFloating style={styles.card}>
      <GuidePortrait
        guide={guide}
        size={isCompact ? 48 : 68}
        mood={isSpeaking ? 'speaking' : 'idle'}
      />
      <AppText
        variant={isCompact ? 'caption' : 'body'}
        maxFontSizeMultiplier={1.4}
        numberOfLines={6}
        style={layout.fill}
      >
        {isActive ? caption : t('walk.pausedCaption')}
      </AppText>
      {isActive && <TurnIndicator walkId={walkId} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.sm },
});
