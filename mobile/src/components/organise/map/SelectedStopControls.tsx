import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/stack';
import { Icon } from '../../kit/Icon';
import { IconButton } from '../../kit/IconButton';
import { Row } from '../../kit/Row';
import { useDraft } from '../draftContext';
import { RadiusStepper } from '../stops/RadiusStepper';
import { RemoveStopButton } from '../stops/RemoveStopButton';
import { StopButton } from '../stops/StopButton';
import type { DraftStopHandle } from '../stops/useDraftStop';
import { WidenedRadiusNote } from '../stops/WidenedRadiusNote';

interface SelectedStopControlsProps {
  draftStop: DraftStopHandle;
  onMove(): void;
}

export function SelectedStopControls({
  draftStop,
  onMove,
}: SelectedStopControlsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { trailId } = useDraft();
  const { stop, index, snap } = draftStop;
  return (
    <>
      <StopButton
        stop={stop}
        index={index}
        nameLineCount={1}
        caption={t(stop.name === '' ? 'organise.map.addDetails' : 'organise.map.editDetails')}
        trailing={<Icon name="chevron-right" color="quietText" />}
        onPress={() => navigation.navigate('EditStop', { trailId, stopId: stop.id })}
      />
      <Row gap="sm" isWrapping>
        <RadiusStepper {...draftStop} />
        <IconButton
          icon="cursor-move"
          accessibilityLabel={t('organise.map.move')}
          onPress={onMove}
        />
        <RemoveStopButton stop={stop} index={index} />
      </Row>
      <WidenedRadiusNote snap={snap} />
    </>
  );
}
