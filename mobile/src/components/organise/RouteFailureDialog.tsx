import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiFailure } from '../../api/ApiError';
import { describeError } from '../../text/describeError';
import type { ButtonProps } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { useDraft } from './draftContext';

interface RouteFailureDialogProps {
  error: unknown;
  onShowStop(stopId: string): void;
  onDismiss(): void;
}

export function RouteFailureDialog({
  error,
  onShowStop,
  onDismiss,
}: RouteFailureDialogProps): ReactElement {
  const { t } = useTranslation();
  const { stops } = useDraft().content;
  const { detail, stopId } = toApiFailure(error);
  const stopIndex = stops.findIndex(stop => stop.id === stopId);
  const showStopAction: ButtonProps = {
    icon: 'map-marker-alert-outline',
    label: t('organise.route.showStop', { number: stopIndex + 1 }),
    onPress() {
      onDismiss();
      onShowStop(stops[stopIndex].id);
    },
  };
  return (
    <Dialog
      title={t('organise.route.failed')}
      message={detail ?? describeError(error)}
      actions={stopIndex === -1 ? [] : [showStopAction]}
      dismissLabel={t('common.close')}
      onDismiss={onDismiss}
    />
  );
}
