import { clamp } from '@glimmerlane/core/geo/plane';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, spacing, targetSizes } from '../../theme/theme';
import { IconButton } from '../kit/IconButton';
import { layout } from '../kit/layout';
import { bodyStyles } from '../kit/ScreenBody';
import { ScreenHeader } from '../kit/ScreenHeader';

interface HeroScrollViewProps {
  title: string;
  /** A picture above the content. It takes no touches. */
  hero: ReactNode;
  children: ReactNode;
}

/** Back floats over the hero, and becomes a header with `title` once the hero has scrolled away. */
export function HeroScrollView({ title, hero, children }: HeroScrollViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const heroHeight = clamp(Math.round(useWindowDimensions().height * 0.36), 230, 380);
  const [isPastHero, setIsPastHero] = useState(false);

  return (
    <View style={layout.fill}>
      {isPastHero ? (
        <View style={styles.header}>
          <ScreenHeader title={title} />
        </View>
      ) : (
        <IconButton
          icon="arrow-left"
          accessibilityLabel={t('common.back')}
          onPress={navigation.goBack}
          style={styles.backButton}
        />
      )}
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsPastHero(nativeEvent.contentOffset.y > heroHeight - targetSizes.large)
        }
      >
        <View style={[styles.hero, { height: heroHeight }]}>{hero}</View>
        <View style={bodyStyles.content}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    marginHorizontal: spacing.sm,
    overflow: 'hidden',
    borderColor: colors.border,
    borderRadius: radii.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    pointerEvents: 'none',
  },
  backButton: { position: 'absolute', zIndex: 1, top: spacing.sm, left: spacing.lg },
  header: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    right: 0,
    left: 0,
    backgroundColor: colors.night,
    borderBottomColor: colors.border,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
