import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/theme';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ accessibilityLabel, progress }: ProgressBarProps): ReactElement {
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    overflow: 'hidden',
    backgroundColor: colors.border,
    borderRadius: radii.pill,
  },
  fill: { height: '100%', backgroundColor: colors.gold, borderRadius: radii.pill },
});
