import { getStopName } from '@glimmerlane/core/editing/draftContent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../kit/Banner';
import { useDraftStop } from './stops/useDraftStop';
import type { RouteGeneration } from './useRouteGeneration';

interface DistantStopBannerProps {
  stopId: string;
  routeGeneration: RouteGeneration;
}

/** For a stop that no radius can connect to the route. */
export function DistantStopBanner({
  stopId,
  routeGeneration,
}: DistantStopBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const draftStop = useDraftStop(stopId);
  if (!draftStop?.snap) return null;
  const { stop, index, snap } = draftStop;
  return (
    <Banner
      tone="warning"
      message={t('organise.route.outOfReach', {
        name: getStopName(stop, index),
        distanceM: Math.ceil(snap.distanceToRouteM),
      })}
      action={{
        label: t('organise.route.moveToStreet'),
        onPress: () => routeGeneration.moveStopToStreet(snap),
      }}
    />
  );
}
