import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/theme';
import { LandingLetterTile } from './LandingLetterTile';
import { formatLetters } from './letterText';
import type { CollectedLetters } from './letterText';
import { LetterTile } from './LetterTile';

interface WordTilesProps {
  letters: CollectedLetters;
  /** The index of a letter that was just found. */
  landingIndex?: number | null;
}

const TILE_GAP = 6;
const MIN_TILE_SIZE = 22;
const MAX_TILE_SIZE = 48;
/** The padding of a screen and of a card, on both sides. */
const HORIZONTAL_INSET = spacing.lg * 4;

/** A word that is too long for one row is split evenly between rows. */
function computeTileLayout(
  letterCount: number,
  availableWidth: number,
): { size: number; rowWidth: number } {
  const maxColumnCount = Math.floor(availableWidth / (MIN_TILE_SIZE + TILE_GAP));
  const rowCount = Math.ceil(letterCount / maxColumnCount);
  const columnCount = Math.ceil(letterCount / rowCount);
  const size = Math.min(Math.floor(availableWidth / columnCount) - TILE_GAP, MAX_TILE_SIZE);
  return { size, rowWidth: columnCount * (size + TILE_GAP) };
}

export function WordTiles({ letters, landingIndex }: WordTilesProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { size, rowWidth } = computeTileLayout(letters.length, width - HORIZONTAL_INSET);
  return (
    <View
      accessible
      role="img"
      aria-label={t('walk.word.badge', { letters: formatLetters(letters) })}
      style={[styles.word, { width: rowWidth }]}
    >
      {letters.map((letter, index) =>
        letter !== null && index === landingIndex ? (
          <LandingLetterTile key={index} letter={letter} size={size} />
        ) : (
          <LetterTile key={index} letter={letter} size={size} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  word: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: TILE_GAP,
    rowGap: spacing.md,
  },
});
