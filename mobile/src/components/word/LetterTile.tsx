import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/theme';
import { AppText } from '../kit/AppText';
import { layout } from '../kit/layout';

interface LetterTileProps {
  /** Null draws an empty slot. */
  letter: string | null;
  size: number;
}

export const TILE_RADIUS_FRACTION = 0.25;

export function LetterTile({ letter, size }: LetterTileProps): ReactElement {
  return (
    <View
      style={[
        layout.centered,
        letter === null ? styles.empty : styles.found,
        { width: size, height: size * 1.2, borderRadius: size * TILE_RADIUS_FRACTION },
      ]}
    >
      <AppText
        variant="title"
        color="night"
        allowFontScaling={false}
        style={{ fontSize: size * 0.62, lineHeight: size }}
      >
        {letter}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    backgroundColor: colors.night,
    borderColor: colors.outline,
    borderStyle: 'dashed',
    borderWidth: 1.5,
  },
  found: {
    backgroundColor: colors.gold,
    boxShadow: '0 3px 0 #C98A1B, 0 0 16px rgba(255, 201, 77, 0.4)',
  },
});
