import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { ButtonProps } from './Button';
import { Garland } from './Garland';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { useIsCompactScreen } from './useIsCompactScreen';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Without an icon the state is compact enough for a sheet or a section. */
  icon?: IconName;
  action?: ButtonProps;
}

export function EmptyState({ title, message, icon, action }: EmptyStateProps): ReactElement {
  const isCompact = useIsCompactScreen();
  return (
    <View style={styles.container}>
      {icon && !isCompact && <Garland width={160} />}
      {icon && <Icon name={icon} size={56} color="quietText" />}
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="quietText" isCentered>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
