import BottomSheet from '@gorhom/bottom-sheet';
import type { BottomSheetBackgroundProps, BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, floatingShadow, radii, spacing } from '../../theme/theme';

interface SheetProps extends BottomSheetProps {
  ref?: Ref<BottomSheet>;
}

export const SHEET_HANDLE_HEIGHT = 16;

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

/** A drawer over a map. Its content must include a button that opens it, for screen readers. */
export function Sheet(sheetProps: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheet
      // By default the whole sheet is one slider, which hides its content from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animateOnMount={false}
      enableDynamicSizing={false}
      topInset={insets.top + spacing.sm}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      {...sheetProps}
    />
  );
}

const styles = StyleSheet.create({
  background: {
    ...floatingShadow,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', paddingTop: spacing.sm },
  handleBar: { width: 44, height: 4, backgroundColor: colors.outline, borderRadius: radii.pill },
});
