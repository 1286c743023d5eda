import { toStop } from '@glimmerlane/core/editing/draftContent';
import { clamp } from '@glimmerlane/core/geo/plane';
import { LIMITS } from '@glimmerlane/core/model/limits';
import { computeReachingRadiusM } from '@glimmerlane/core/rules/stopReach';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../theme/theme';
import { AppText } from '../../kit/AppText';
import { IconButton } from '../../kit/IconButton';
import type { DraftStopHandle } from './useDraftStop';

const STEP_M = 5;

export function RadiusStepper({ stop, index, snap, updateStop }: DraftStopHandle): ReactElement {
  const { t } = useTranslation();
  // The server would widen anything smaller again.
  const minRadiusM = snap
    ? computeReachingRadiusM({ ...toStop(stop, index), radiusM: LIMITS.minRadiusM }, snap)
    : LIMITS.minRadiusM;

  function setStepCount(stepCount: number): void {
    updateStop({ radiusM: clamp(stepCount * STEP_M, minRadiusM, LIMITS.maxRadiusM) });
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        variant="plain"
        accessibilityLabel={t('organise.stop.decreaseRadius')}
        isDisabled={stop.radiusM <= minRadiusM}
        onPress={() => setStepCount(Math.ceil(stop.radiusM / STEP_M) - 1)}
      />
      <View accessible aria-live="polite" style={styles.value}>
        <AppText variant="caption" color="quietText">
          {t('organise.stop.radius')}
        </AppText>
        <AppText variant="label">{t('common.metres', { metres: stop.radiusM })}</AppText>
      </View>
      <IconButton
        icon="plus"
        variant="plain"
        accessibilityLabel={t('organise.stop.increaseRadius')}
        isDisabled={stop.radiusM >= LIMITS.maxRadiusM}
        onPress={() => setStepCount(Math.floor(stop.radiusM / STEP_M) + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.raised,
    borderRadius: radii.pill,
  },
  value: { flexGrow: 1, alignItems: 'center' },
});
