import { getDefaultStopName } from '@glimmerlane/core/editing/draftContent';
import { stopSchema } from '@glimmerlane/core/model/stop';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../kit/AppText';
import { Card } from '../../kit/Card';
import { Icon } from '../../kit/Icon';
import { SwitchRow } from '../../kit/SwitchRow';
import { DraftTextField } from '../DraftTextField';
import { RadiusStepper } from './RadiusStepper';
import type { DraftStopHandle } from './useDraftStop';
import { WidenedRadiusNote } from './WidenedRadiusNote';

export function StopFields(draftStop: DraftStopHandle): ReactElement {
  const { t } = useTranslation();
  const { stop, index, snap, updateStop } = draftStop;
  return (
    <>
      <DraftTextField
        label={t('organise.stop.name')}
        placeholder={getDefaultStopName(index)}
        hint={t('organise.stop.nameHint')}
        autoCapitalize="words"
        schema={stopSchema.shape.name}
        isErrorHidden={stop.name.trim() === ''}
        value={stop.name}
        onChangeText={name => updateStop({ name })}
      />
      <SwitchRow
        leading={<Icon name="camera-outline" color="gold" />}
        title={t('organise.stop.photoPoint')}
        subtitle={t('organise.stop.photoPointHint')}
        isOn={stop.isPhotoPoint}
        onChange={isPhotoPoint => updateStop({ isPhotoPoint })}
      />
      <DraftTextField
        multiline
        label={t('organise.stop.lookFor')}
        placeholder={t('organise.stop.lookForPlaceholder')}
        schema={stopSchema.shape.lookFor}
        value={stop.lookFor}
        onChangeText={lookFor => updateStop({ lookFor })}
      />
      <DraftTextField
        multiline
        label={t('organise.stop.about')}
        schema={stopSchema.shape.about}
        value={stop.about}
        onChangeText={about => updateStop({ about })}
      />
      <DraftTextField
        multiline
        label={t('organise.stop.chapter')}
        hint={t('organise.stop.chapterHint')}
        schema={stopSchema.shape.chapterText}
        value={stop.chapterText}
        onChangeText={chapterText => updateStop({ chapterText })}
      />
      <Card>
        <RadiusStepper {...draftStop} />
        <AppText variant="caption" color="quietText">
          {t('organise.stop.radiusHint')}
        </AppText>
        <WidenedRadiusNote snap={snap} />
      </Card>
    </>
  );
}
