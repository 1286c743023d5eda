import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { layout } from './layout';
import { Row } from './Row';
import { tones } from './tones';
import type { Tone } from './tones';

interface TagProps {
  label: string;
  icon: IconName;
  tone?: Tone;
}

/** A small fact or state. It is not a control. */
export function Tag({ label, icon, tone = 'neutral' }: TagProps): ReactElement {
  const { color } = tones[tone];
  return (
    <Row gap="xs" style={styles.tag}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color={color} style={layout.shrink}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    backgroundColor: colors.raised,
    borderRadius: radii.card,
  },
});
