import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Row } from './Row';

interface ScreenHeaderProps {
  title: string;
  action?: ReactNode;
}

/** The header of a screen on the stack: Back, the title and an optional action. */
export function ScreenHeader({ title, action }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.header}>
      <IconButton
        icon="arrow-left"
        variant="plain"
        color="text"
        accessibilityLabel={t('common.back')}
        onPress={navigation.goBack}
      />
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
