import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { layout } from './layout';
import { Row } from './Row';

interface TitledCardProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export function TitledCard({ icon, title, children }: TitledCardProps): ReactElement {
  return (
    <Card>
      <Row gap="sm" style={styles.header}>
        <Icon name={icon} size={22} color="gold" />
        <AppText role="heading" variant="label" color="gold" style={layout.fill}>
          {title}
        </AppText>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -spacing.xs },
});
