import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { LIMITS } from '@glimmerlane/core/model/limits';
import { useStackNavigation } from '../../navigation/stack';
import { colors, floatingShadow, radii, spacing, targetSizes, typography } from '../../theme/theme';
import { AppText } from '../kit/AppText';
import { BackButton } from '../kit/BackButton';
import { Icon } from '../kit/Icon';
import { IconButton } from '../kit/IconButton';
import { layout } from '../kit/layout';
import { Touchable } from '../kit/Touchable';

interface SearchBarProps {
  text: string;
  onChangeText(text: string): void;
}

/** Looks like the search bar, and opens the screen that has it. */
export function SearchBarButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Search')} style={[styles.bar, styles.button]}>
      <Icon name="magnify" color="gold" />
      <AppText color="quietText" numberOfLines={1} style={layout.fill}>
        {t('explore.search.label')}
      </AppText>
    </Touchable>
  );
}

export function SearchBar({ text, onChangeText }: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, styles.activeBar]}>
      <BackButton />
      <TextInput
        aria-label={t('explore.search.label')}
        placeholder={t('explore.search.label')}
        value={text}
        onChangeText={onChangeText}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        maxLength={LIMITS.maxTrailNameLength}
        placeholderTextColor={colors.quietText}
        selectionColor={colors.gold}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close"
          variant="plain"
          color="quietText"
          accessibilityLabel={t('explore.search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: targetSizes.regular + spacing.xs,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  button: { ...floatingShadow, gap: spacing.md, paddingHorizontal: spacing.md },
  activeBar: { borderColor: colors.gold },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
