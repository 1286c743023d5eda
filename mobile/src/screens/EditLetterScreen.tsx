import { getStopName } from '@glimmerlane/core/editing/draftContent';
import type { EditableStop } from '@glimmerlane/core/editing/draftContent';
import { splitLetters } from '@glimmerlane/core/rules/magicWord';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Icon } from '../components/kit/Icon';
import { ListRow } from '../components/kit/ListRow';
import { Screen } from '../components/kit/Screen';
import { Badge } from '../components/organise/Badge';
import { useDraft, useEditDraft } from '../components/organise/draftContext';
import type { ScreenProps } from '../navigation/routes';
import { spacing } from '../theme/theme';

export function EditLetterScreen({ navigation, route }: ScreenProps<'EditLetter'>): ReactElement {
  const { letterIndex } = route.params;
  const { t } = useTranslation();
  const { magicWord, stops } = useDraft().content;
  const editDraft = useEditDraft();
  const letters = splitLetters(magicWord);

  function renderStop(stop: EditableStop, index: number): ReactElement {
    const isSelected = stop.letterIndex === letterIndex;
    const otherLetter = isSelected || stop.letterIndex === null ? null : letters[stop.letterIndex];
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        leading={<Badge isHighlighted={isSelected}>{index + 1}</Badge>}
        title={getStopName(stop, index)}
        subtitle={otherLetter ? t('organise.word.swap', { letter: otherLetter }) : undefined}
        trailing={isSelected ? <Icon name="check" color="gold" /> : null}
        onPress={() => {
          editDraft({ type: 'assignLetter', letterIndex, stopId: stop.id });
          navigation.goBack();
        }}
      />
    );
  }

  return (
    <Screen
      title={t('organise.word.chooseStop', { letter: letters[letterIndex] })}
      isScrollable={false}
    >
      <FlatList
        data={stops}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => renderStop(item, index)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
});
