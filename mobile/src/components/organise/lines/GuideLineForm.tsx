import { guideLineSchema } from '@glimmerlane/core/model/guide';
import type { GuideLine } from '@glimmerlane/core/model/guide';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../kit/Button';
import { useEditDraft } from '../draftContext';
import { DraftTextField, findFieldError } from '../DraftTextField';
import { GuideTip } from './GuideTip';
import { useLinePlayer } from './useLinePlayer';

interface GuideLineFormProps {
  line: GuideLine;
}

export function GuideLineForm({ line }: GuideLineFormProps): ReactElement {
  const { t } = useTranslation();
  const editDraft = useEditDraft();
  const { activeId, isLoading, playLine, stopSample } = useLinePlayer();
  const [initialText] = useState(line.text);
  const isPlaying = activeId !== null && !isLoading;

  function setText(text: string): void {
    editDraft({ type: 'setLineText', lineId: line.id, text });
  }

  return (
    <>
      <GuideTip guide={line.guide} isSpeaking={isPlaying} text={t('organise.lines.spellingTip')} />
      <DraftTextField
        multiline
        label={t(`organise.lines.field.${line.guide}`)}
        schema={guideLineSchema.shape.text}
        value={line.text}
        onChangeText={setText}
      />
      <Button
        variant="secondary"
        icon={isPlaying ? 'stop' : 'play'}
        label={t(isPlaying ? 'organise.lines.stop' : 'organise.lines.listen')}
        isLoading={isLoading}
        isDisabled={findFieldError(guideLineSchema.shape.text, line.text) !== undefined}
        onPress={() => (isPlaying ? stopSample() : playLine(line))}
      />
      {line.text !== initialText && (
        <Button
          variant="plain"
          icon="undo"
          label={t('organise.lines.undo')}
          onPress={() => setText(initialText)}
        />
      )}
    </>
  );
}
