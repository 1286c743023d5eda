import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/theme';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { layout } from './layout';
import { Row } from './Row';

interface ScreenHeaderProps {
  title: string;
  action?: ReactNode;
}

/** The header of a screen on the stack: Back, the title and an optional action. */
export function ScreenHeader({ title, action }: ScreenHeaderProps): ReactElement {
  return (
    <Row gap="sm" style={styles.header}>
      <BackButton />
      <AppText role="heading" variant="heading" numberOfLines={2} style={layout.fill}>
        {title}
      </AppText>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.xs, paddingRight: spacing.md, paddingVertical: spacing.xs },
});
