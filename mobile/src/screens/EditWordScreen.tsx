import { draftInputSchema } from '@glimmerlane/core/model/draft';
import { splitLetters } from '@glimmerlane/core/rules/magicWord';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/kit/Banner';
import { useDraft, useEditDraft } from '../components/organise/draftContext';
import { DraftTextField } from '../components/organise/DraftTextField';
import { EditorScreen } from '../components/organise/EditorScreen';
import { LetterList } from '../components/organise/word/LetterList';

export function EditWordScreen(): ReactElement {
  const { t } = useTranslation();
  const { magicWord, treatText, stops } = useDraft().content;
  const editDraft = useEditDraft();
  const letters = splitLetters(magicWord);
  const isTooLong = letters.length > stops.length;
  return (
    <EditorScreen title={t('organise.word.title')}>
      <DraftTextField
        label={t('organise.word.word')}
        hint={t('organise.word.wordHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        schema={draftInputSchema.shape.magicWord}
        value={magicWord}
        onChangeText={text => editDraft({ type: 'setWord', magicWord: text })}
      />
      {isTooLong && (
        <Banner tone="warning" message={t('organise.word.tooLong', { count: letters.length })} />
      )}
      <DraftTextField
        multiline
        label={t('organise.word.treat')}
        placeholder={t('organise.word.treatPlaceholder')}
        hint={t('organise.word.treatHint')}
        schema={draftInputSchema.shape.treatText}
        value={treatText}
        onChangeText={text => editDraft({ type: 'updateTrail', changes: { treatText: text } })}
      />
      {letters.length === 0 && treatText.trim() !== '' && (
        <Banner tone="warning" message={t('organise.word.treatWithoutWord')} />
      )}
      {letters.length > 0 && !isTooLong && <LetterList letters={letters} />}
    </EditorScreen>
  );
}
