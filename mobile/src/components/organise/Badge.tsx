import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/theme';
import { AppText } from '../kit/AppText';
import { layout } from '../kit/layout';

interface BadgeProps {
  /** A stop's number, a letter or an icon. */
  children: ReactNode;
  isHighlighted?: boolean;
}

/** The round mark that starts a row. */
export function Badge({ children, isHighlighted = false }: BadgeProps): ReactElement {
  const isText = typeof children === 'string' || typeof children === 'number';
  return (
    <View style={[layout.centered, styles.badge, isHighlighted && styles.highlighted]}>
      {isText ? (
        <AppText variant="label" color={isHighlighted ? 'night' : 'gold'}>
          {children}
        </AppText>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 40, minHeight: 40, backgroundColor: colors.raised, borderRadius: radii.pill },
  highlighted: { backgroundColor: colors.gold },
});
