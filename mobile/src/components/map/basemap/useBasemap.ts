import type { TrailPack } from '@glimmerlane/core/model/pack';
import { useMemo } from 'react';
import { useServices } from '../../../state/hooks';
import { createOnlineBasemap, createPackBasemap } from './basemaps';
import type { Basemap } from './basemaps';

/** The basemap in `pack`, or the online one if there is no pack. */
export function useBasemap(pack?: TrailPack): Basemap {
  const { device, settings } = useServices();
  return useMemo(
    () => (pack ? createPackBasemap([pack], device.files) : createOnlineBasemap(settings)),
    [pack, device, settings],
  );
}
