import type { GuideLine } from '@glimmerlane/core/model/guide';
import { t } from 'i18next';
import { formatDistance } from '../../../text/format';

export function formatLineCaption({ triggerType, atRouteM }: GuideLine): string {
  return t('organise.lines.caption', {
    trigger: t(`organise.lines.triggers.${triggerType}`),
    distance: formatDistance(atRouteM),
  });
}
