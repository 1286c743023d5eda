import { getStopName } from '@glimmerlane/core/editing/draftContent';
import { areLettersSpreadEvenly } from '@glimmerlane/core/editing/letterAssignment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/stack';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { ListRow } from '../../kit/ListRow';
import { Section } from '../../kit/Section';
import { Badge } from '../Badge';
import { useDraft, useEditDraft } from '../draftContext';

interface LetterListProps {
  letters: string[];
}

export function LetterList({ letters }: LetterListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { trailId, content } = useDraft();
  const editDraft = useEditDraft();

  function renderLetter(letter: string, letterIndex: number): ReactElement {
    const stopIndex = content.stops.findIndex(stop => stop.letterIndex === letterIndex);
    const stop = stopIndex === -1 ? null : content.stops[stopIndex];
    return (
      <ListRow
        key={letterIndex}
        leading={<Badge isHighlighted={stop !== null}>{letter}</Badge>}
        title={stop ? getStopName(stop, stopIndex) : t('organise.word.unassigned')}
        subtitle={stop?.name ? t('organise.word.stopNumber', { number: stopIndex + 1 }) : undefined}
        onPress={() => navigation.navigate('EditLetter', { trailId, letterIndex })}
      />
    );
  }

  return (
    <Section title={t('organise.word.letters')}>
      <Card>{letters.map(renderLetter)}</Card>
      {!areLettersSpreadEvenly(content) && (
        <Button
          variant="secondary"
          icon="auto-fix"
          label={t('organise.word.spread')}
          onPress={() => editDraft({ type: 'spreadLetters' })}
        />
      )}
    </Section>
  );
}
