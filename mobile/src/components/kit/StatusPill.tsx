import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, floatingShadow, radii, spacing } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { layout } from './layout';
import { Row } from './Row';
import { tones } from './tones';
import type { Tone } from './tones';

interface StatusPillProps {
  label: string;
  icon: IconName;
  tone?: Tone;
}

/** A short status that floats over a map. */
export function StatusPill({ label, icon, tone = 'warning' }: StatusPillProps): ReactElement {
  return (
    <Row role="status" aria-live="polite" gap="sm" style={styles.pill}>
      <Icon name={icon} size={18} color={tones[tone].color} />
      <AppText variant="caption" style={layout.shrink}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...floatingShadow,
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    borderWidth: 1,
    pointerEvents: 'none',
  },
});
