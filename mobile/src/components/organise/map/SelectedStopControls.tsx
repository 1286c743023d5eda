import { getStopName } from '@glimmerlane/core/editing/draftContent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/stack';
import { IconButton } from '../../kit/IconButton';
import { ListRow } from '../../kit/ListRow';
import { Row } from '../../kit/Row';
import { Badge } from '../Badge';
import { useDraft } from '../draftContext';
import { RadiusStepper } from '../stops/RadiusStepper';
import { RemoveStopButton } from '../stops/RemoveStopButton';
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
      <ListRow
        leading={<Badge>{index + 1}</Badge>}
        title={getStopName(stop, index)}
        subtitle={t(stop.name === '' ? 'organise.map.addDetails' : 'organise.map.editDetails')}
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
