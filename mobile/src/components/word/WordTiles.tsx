import { clamp } from '@glimmerlane/core/geo/plane';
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

export function WordTiles({ letters, landingIndex }: WordTilesProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const fittingSize = Math.floor((width - HORIZONTAL_INSET) / letters.length) - TILE_GAP;
  const size = clamp(fittingSize, MIN_TILE_SIZE, MAX_TILE_SIZE);
  return (
    <View
      accessible
      role="img"
      aria-label={t('walk.word.badge', { letters: formatLetters(letters) })}
      style={styles.word}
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
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: TILE_GAP,
    rowGap: spacing.md,
  },
});
