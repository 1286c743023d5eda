import type { Walk } from '@glimmerlane/core/model/walk';
import type { Guidance } from '@glimmerlane/core/walk/guidance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../kit/Icon';
import { StatusPill } from '../kit/StatusPill';
import { useGuidanceValue } from './useGuidanceValue';

const STATUS_ICONS = {
  searching: 'crosshairs-question',
  weak: 'crosshairs-question',
  lost: 'crosshairs-off',
  offRoute: 'map-marker-alert',
  wrongWay: 'arrow-u-down-right',
  manual: 'gesture-tap',
} satisfies Record<string, IconName>;

function findStatus(
  walk: Walk,
  { gpsStatus, routeStatus }: Guidance,
): keyof typeof STATUS_ICONS | null {
  if (walk.state !== 'active') return null;
  if (walk.manualMode) return 'manual';
  if (gpsStatus !== 'good') return gpsStatus;
  return routeStatus === 'onRoute' ? null : routeStatus;
}

/** Shows nothing while all is well. */
export function WalkStatusPill({ walk }: { walk: Walk }): ReactElement | null {
  const { t } = useTranslation();
  const status = useGuidanceValue(walk.id, guidance => findStatus(walk, guidance));
  return status && <StatusPill icon={STATUS_ICONS[status]} label={t(`walk.status.${status}`)} />;
}
