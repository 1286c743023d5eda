import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, targetSizes } from '../../theme/theme';
import { AppText } from './AppText';
import { Garland } from './Garland';
import { layout } from './layout';
import { Row } from './Row';
import { ScreenBody } from './ScreenBody';
import type { ScreenBodyProps } from './ScreenBody';

interface TabScreenProps extends ScreenBodyProps {
  title: string;
  headerAction?: ReactNode;
  footer?: ReactNode;
}

/** The frame of a tab's screen. The tab bar provides the bottom inset. */
export function TabScreen({
  title,
  headerAction,
  footer,
  ...bodyProps
}: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <View style={[layout.fill, { paddingTop: insets.top }]}>
      <Garland width={width} swagCount={3} />
      <Row style={styles.header}>
        <AppText role="heading" variant="title" style={layout.fill}>
          {title}
        </AppText>
        {headerAction}
      </Row>
      <ScreenBody {...bodyProps} />
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: targetSizes.large, paddingHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
