import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import type { WalkProps } from '../../navigation/withWalk';
import { formatDistance } from '../../text/format';
import { spacing, targetSizes } from '../../theme/theme';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { layout } from '../kit/layout';
import { Touchable } from '../kit/Touchable';
import { useIsCompactScreen } from '../kit/useIsCompactScreen';
import { StopNumber } from './StopNumber';
import { useGuidanceValue } from './useGuidanceValue';

interface NextStopSummaryProps extends WalkProps, Pick<ViewProps, 'onLayout'> {
  isExpanded: boolean;
  onPress(): void;
}

/** The drawer's header: where the family is heading. Tapping it opens the stop list. */
export function NextStopSummary({
  walk,
  pack,
  isExpanded,
  onPress,
  onLayout,
}: NextStopSummaryProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const stopId = useGuidanceValue(
    walk.id,
    guidance => guidance.targetStopId ?? guidance.nextStopId,
  );
  const nextStopId = useGuidanceValue(walk.id, guidance => guidance.nextStopId);
  const distance = useGuidanceValue(walk.id, ({ targetDistanceM }) =>
    targetDistanceM === null ? null : formatDistance(targetDistanceM),
  );
  const stop = pack.stops.find(({ id }) => id === stopId) ?? pack.stops[pack.stops.length - 1];
  const missedStop = pack.stops.find(({ id }) => id === nextStopId && id !== stop.id);
  const heading = t(missedStop ? 'walk.stopAhead' : 'walk.nextStop');

  return (
    <Touchable
      aria-expanded={isExpanded}
      accessibilityHint={t('walk.stopList')}
      onPress={onPress}
      onLayout={onLayout}
      style={styles.summary}
    >
      <StopNumber order={stop.order} status={stopId === null ? 'visited' : 'target'} />
      <View style={layout.fill}>
        <AppText variant="caption" color="gold" maxFontSizeMultiplier={1.4}>
          {distance === null ? heading : t('walk.headingWithDistance', { heading, distance })}
        </AppText>
        <AppText
          variant={isCompact ? 'label' : 'heading'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {stop.name}
        </AppText>
        {missedStop && (
          <AppText
            variant="caption"
            color="quietText"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {t('walk.missedStop', { order: missedStop.order, name: missedStop.name })}
          </AppText>
        )}
      </View>
      <View style={layout.centered}>
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color="quietText" />
        <AppText variant="caption" color="quietText" maxFontSizeMultiplier={1.4}>
          {walk.visitedStopIds.length}/{pack.stops.length}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: targetSizes.large,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
