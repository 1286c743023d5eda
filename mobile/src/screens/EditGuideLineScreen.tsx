import { applyLineTexts } from '@glimmerlane/core/editing/draftValidation';
import type { ReactElement } from 'react';
import { useDraft } from '../components/organise/draftContext';
import { EditorScreen } from '../components/organise/EditorScreen';
import { GuideLineForm } from '../components/organise/lines/GuideLineForm';
import { formatLineCaption } from '../components/organise/lines/formatLineCaption';
import { RemovedItemScreen } from '../components/organise/RemovedItemScreen';
import type { ScreenProps } from '../navigation/routes';

export function EditGuideLineScreen({ route }: ScreenProps<'EditGuideLine'>): ReactElement {
  const { content, serverDraft } = useDraft();
  const lines = applyLineTexts(content, serverDraft?.guideLines ?? []);
  const line = lines.find(({ id }) => id === route.params.lineId);
  if (!line) return <RemovedItemScreen />;
  return (
    <EditorScreen title={formatLineCaption(line)}>
      <GuideLineForm line={line} />
    </EditorScreen>
  );
}
