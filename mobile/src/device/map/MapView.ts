import type { LngLat } from '@glimmerlane/core/model/geometry';
import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';
import type { ComponentType } from 'react';

/** A style-spec layer. Its overlay is its source. */
export type OverlayLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** A GeoJSON source and its layers. A view updates `data` or a layer when its identity changes. */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  layers: OverlayLayer[];
}

/** The map is always flat, with north up. */
export interface MapCamera {
  centre: LngLat;
  zoom: number;
}

export interface CameraMove extends MapCamera {
  durationMs: number;
  easing: 'ease' | 'linear';
}

export interface MapViewProps {
  /** Constant for the life of the view. */
  mapStyle: StyleSpecification;
  /** Bottom to top. The ids and property names of overlays and layers are constant too. */
  overlays: MapOverlay[];
  initialCamera: MapCamera;
  /** Runs whenever its identity changes. Null leaves the camera where it is. */
  cameraMove: CameraMove | null;
  minZoom: number;
  maxZoom: number;
  isInteractive: boolean;
  onPress(position: LngLat): void;
  /** The user began to drag or pinch. */
  onGestureStart(): void;
  /** Runs for every frame of a move. */
  onCameraChange(camera: MapCamera): void;
  onCameraIdle(camera: MapCamera): void;
}

/** Fills its parent. */
export type MapView = ComponentType<MapViewProps>;
