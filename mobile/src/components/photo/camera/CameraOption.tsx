import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, targetSizes } from '../../../theme/theme';
import { AppText } from '../../kit/AppText';
import { Icon } from '../../kit/Icon';
import type { IconName } from '../../kit/Icon';
import { layout } from '../../kit/layout';
import { Touchable } from '../../kit/Touchable';

interface CameraOptionProps {
  label: string;
  icon: IconName;
  iconRotationDeg: number;
  isOn: boolean;
  onPress(): void;
}

/** A setting that shows its value and steps to the next one on a tap. */
export function CameraOption({
  label,
  icon,
  iconRotationDeg,
  isOn,
  onPress,
}: CameraOptionProps): ReactElement {
  const color = isOn ? 'gold' : 'text';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.option, isOn && styles.optionOn]}
    >
      <View style={{ transform: [{ rotate: `${iconRotationDeg}deg` }] }}>
        <Icon name={icon} size={20} color={color} />
      </View>
      <AppText variant="caption" color={color} style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: targetSizes.regular,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  optionOn: { borderColor: colors.gold },
});
