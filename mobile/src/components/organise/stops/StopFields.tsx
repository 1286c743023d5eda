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

const TEXT_FIELDS = ['lookFor', 'about', 'chapterText'] as const;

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
      {TEXT_FIELDS.map(field => (
        <DraftTextField
          key={field}
          multiline
          label={t(`organise.stop.${field}.label`)}
          placeholder={t(`organise.stop.${field}.placeholder`)}
          schema={stopSchema.shape[field]}
          value={stop[field]}
          onChangeText={text => updateStop({ [field]: text })}
        />
      ))}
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
