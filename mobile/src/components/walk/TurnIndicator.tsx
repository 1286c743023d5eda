import type { TurnDirection } from '@glimmerlane/core/model/guide';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDistance } from '../../text/format';
import { colors, radii, spacing } from '../../theme/theme';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import type { IconName } from '../kit/Icon';
import { useGuidanceValue } from './useGuidanceValue';

export const TURN_ICONS: Record<TurnDirection, IconName> = {
  straight: 'arrow-up-thick',
  slightLeft: 'arrow-top-left-thick',
  left: 'arrow-left-top-bold',
  sharpLeft: 'arrow-bottom-left-thick',
  slightRight: 'arrow-top-right-thick',
  right: 'arrow-right-top-bold',
  sharpRight: 'arrow-bottom-right-thick',
  uTurn: 'arrow-u-down-right-bold',
};

const BEARING_STEP_DEG = 15;

/** The next turn. Where the pack has no streets, it is an arrow that points as on the north-up map. */
export function TurnIndicator({ walkId }: { walkId: string }): ReactElement | null {
  const { t } = useTranslation();
  const direction = useGuidanceValue(walkId, ({ nextTurn, directLine }) =>
    directLine ? null : nextTurn?.direction,
  );
  const rotationDeg = useGuidanceValue(
    walkId,
    ({ directLine }) =>
      Math.round((directLine?.bearingDeg ?? 0) / BEARING_STEP_DEG) * BEARING_STEP_DEG,
  );
  const distance = useGuidanceValue(walkId, ({ nextTurn, directLine }) => {
    const target = directLine ?? nextTurn;
    return target && formatDistance(target.distanceM);
  });
  if (distance === null) return null;

  const isAtTurn = distance === formatDistance(0);
  const turnLabel =
    direction &&
    t(isAtTurn ? 'walk.turnNow' : 'walk.turnAhead', {
      turn: t(`walk.turn.${direction}`),
      distance,
    });
  return (
    <View accessible role="img" aria-label={turnLabel ?? distance} style={styles.indicator}>
      <View style={{ transform: [{ rotate: `${rotationDeg}deg` }] }}>
        <Icon name={direction ? TURN_ICONS[direction] : 'navigation'} size={38} color="night" />
      </View>
      <AppText variant="label" color="night" maxFontSizeMultiplier={1.3}>
        {isAtTurn ? t('walk.now') : distance}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    minWidth: 68,
    alignItems: 'center',
    padding: spacing.xs,
    backgroundColor: colors.gold,
    borderRadius: radii.field,
  },
});
