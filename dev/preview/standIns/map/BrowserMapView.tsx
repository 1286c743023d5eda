import type { MapViewProps } from '@glimmerlane/mobile/src/device/map/MapView';
import type { ReactElement } from 'react';

export function BrowserMapView({ accessibilityLabel }: MapViewProps): ReactElement {
  return <div role="img" aria-label={accessibilityLabel} />;
}
