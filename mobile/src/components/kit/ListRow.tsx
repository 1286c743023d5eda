import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AccessibilityProps } from 'react-native';
import { spacing, targetSizes } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron. It must not be a control: the whole row is one. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress(): void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing = <Icon name="chevron-right" color="quietText" />,
  isDisabled,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {leading}
      <View style={layout.fill}>
        <AppText variant="label">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="quietText">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: targetSizes.large,
    paddingVertical: spacing.xs,
  },
});
