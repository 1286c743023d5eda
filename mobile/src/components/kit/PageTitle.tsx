import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { useIsCompactScreen } from './useIsCompactScreen';

interface PageTitleProps {
  title: string;
  isCentered?: boolean;
}

const MAX_FULL_SIZE_LENGTH = 20;

/** The title inside a page's content. It is smaller when it is long or the screen is short. */
export function PageTitle({ title, isCentered }: PageTitleProps): ReactElement {
  const isCompact = useIsCompactScreen();
  const isSmall = isCompact || title.length > MAX_FULL_SIZE_LENGTH;
  return (
    <AppText role="heading" variant="title" isCentered={isCentered} style={isSmall && styles.small}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  small: { fontSize: 23, lineHeight: 31 },
});
