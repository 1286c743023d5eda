import type { ComponentType } from 'react';

export interface MapViewProps {
  accessibilityLabel: string;
}

export type MapView = ComponentType<MapViewProps>;
