import type { TrailChanges } from '@glimmerlane/core/editing/applyEdit';
import { findInvalidFields } from '@glimmerlane/core/editing/draftValidation';
import { draftInputSchema } from '@glimmerlane/core/model/draft';
import { TRAIL_KINDS } from '@glimmerlane/core/model/trail';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/kit/AppText';
import { Button } from '../components/kit/Button';
import { ChoiceChips } from '../components/kit/ChoiceChips';
import { useDraft, useEditDraft } from '../components/organise/draftContext';
import { DraftTextField } from '../components/organise/DraftTextField';
import { EditorScreen } from '../components/organise/EditorScreen';
import type { ScreenProps } from '../navigation/routes';

export function EditDetailsScreen({ navigation, route }: ScreenProps<'EditDetails'>): ReactElement {
  const { isNew = false } = route.params;
  const { t } = useTranslation();
  const { trailId, content } = useDraft();
  const editDraft = useEditDraft();
  const [isNameTouched, setIsNameTouched] = useState(!isNew);

  function updateTrail(changes: TrailChanges): void {
    editDraft({ type: 'updateTrail', changes });
  }

  function openNextStep(): void {
    setIsNameTouched(true);
    if (findInvalidFields(content, []).length === 0) {
      navigation.navigate('EditArea', { trailId, isNew });
    }
  }

  return (
    <EditorScreen
      title={t(isNew ? 'organise.details.newTitle' : 'organise.details.title')}
      footer={isNew ? <Button label={t('organise.details.next')} onPress={openNextStep} /> : null}
    >
      <DraftTextField
        label={t('organise.details.name')}
        placeholder={t('organise.details.namePlaceholder')}
        autoCapitalize="words"
        autoFocus={isNew}
        schema={draftInputSchema.shape.name}
        isErrorHidden={!isNameTouched}
        value={content.name}
        onChangeText={name => updateTrail({ name })}
        onBlur={() => setIsNameTouched(true)}
      />
      <DraftTextField
        multiline
        label={t('organise.details.description')}
        hint={t('organise.details.descriptionHint')}
        schema={draftInputSchema.shape.description}
        value={content.description}
        onChangeText={description => updateTrail({ description })}
      />
      <AppText aria-hidden variant="label">
        {t('organise.details.kind')}
      </AppText>
      <ChoiceChips
        accessibilityLabel={t('organise.details.kind')}
        options={TRAIL_KINDS.map(value => ({ value, label: t(`organise.details.kinds.${value}`) }))}
        value={content.kind}
        onChange={kind => updateTrail({ kind })}
      />
    </EditorScreen>
  );
}
