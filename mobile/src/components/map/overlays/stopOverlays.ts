import { toLngLat } from '@glimmerlane/core/geo/projection';
import type { LngLat, Polygon } from '@glimmerlane/core/model/geometry';
import type { Stop } from '@glimmerlane/core/model/stop';
import { MAP_FONT_STACK } from '@glimmerlane/core/model/tiles';
import type { MapOverlay, OverlayLayer } from '../../../device/map/MapView';
import { colors } from '../../../theme/theme';
import { findPressedItem } from '../camera/findPressedItem';
import type { MapPress } from '../camera/findPressedItem';
import { offsetPosition } from '../camera/mercator';
import { FOLLOW_ZOOM } from '../camera/walkTargets';
import { mapColors } from '../mapColors';
import { interpolateByZoom, matchProperty } from './expressions';
import { collectFeatures, createFeature, createPointFeature } from './features';

export interface MapStop extends Pick<Stop, 'id' | 'order' | 'location' | 'isPhotoPoint'> {
  buildingOutline?: Polygon | null;
}

type StopState = 'upcoming' | 'next' | 'visited';

/** Below this zoom, a marker that would cover another gives way to a dot. */
const OVERLAP_ZOOM = FOLLOW_ZOOM - 0.5;

const FAR_SCALE = 0.75;
/** From a pin's tip to its centre, in radii. */
const PIN_HEIGHT_RATIO = 1.4;
const PIN_MIDDLE_PX = 18;
const BASELINE_CORRECTION_EM = 0.12;

const BUILDING_LAYERS: OverlayLayer[] = [
  {
    id: 'lit-building-glow',
    type: 'line',
    minzoom: 15,
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': mapColors.litWindow,
      'line-opacity': 0.3,
      'line-width': interpolateByZoom(15, 8, 18, 30),
      'line-blur': interpolateByZoom(15, 6, 18, 20),
    },
  },
  {
    id: 'lit-buildings',
    type: 'fill',
    minzoom: 15,
    paint: { 'fill-color': mapColors.litWindow, 'fill-outline-color': mapColors.litRoof },
  },
];

const DOT_LAYERS: OverlayLayer[] = [
  {
    id: 'next-stop-glow',
    type: 'circle',
    filter: matchProperty('state', 'next'),
    paint: {
      'circle-color': colors.berry,
      'circle-radius': interpolateByZoom(14, 38, 17, 54),
      'circle-translate': [0, -24],
      'circle-blur': 1,
      'circle-opacity': 0.8,
    },
  },
  {
    id: 'stop-dots',
    type: 'circle',
    paint: {
      'circle-color': ['case', matchProperty('state', 'visited'), colors.gold, colors.card],
      'circle-radius': interpolateByZoom(16, 3, OVERLAP_ZOOM, 1.5),
      'circle-stroke-color': colors.text,
      'circle-stroke-width': 1.5,
    },
  },
];

function createMarkerLayer(id: string, radiusPx: number, canOverlap: boolean): OverlayLayer {
  return {
    id,
    type: 'symbol',
    layout: {
      'symbol-sort-key': ['get', 'order'],
      'icon-image': ['get', 'image'],
      'icon-size': interpolateByZoom(14, FAR_SCALE, 17, 1),
      'icon-anchor': 'bottom',
      'icon-allow-overlap': canOverlap,
      'text-field': ['get', 'label'],
      'text-font': [MAP_FONT_STACK],
      'text-size': interpolateByZoom(14, radiusPx * FAR_SCALE, 17, radiusPx),
      'text-offset': [0, BASELINE_CORRECTION_EM - PIN_HEIGHT_RATIO],
      'text-allow-overlap': canOverlap,
    },
    paint: { 'text-color': colors.white },
  };
}

const MARKER_LAYERS: OverlayLayer[] = [
  {
    ...createMarkerLayer('stops-far', 16, false),
    maxzoom: OVERLAP_ZOOM,
    filter: ['!=', ['get', 'state'], 'next'],
  },
  {
    ...createMarkerLayer('stops-near', 16, true),
    minzoom: OVERLAP_ZOOM,
    filter: ['!=', ['get', 'state'], 'next'],
  },
  { ...createMarkerLayer('next-stop', 21, true), filter: matchProperty('state', 'next') },
];

/** The stop whose pin was pressed. The target covers the pin and the house below it. */
export function findPressedStop(
  press: MapPress,
  stops: MapStop[],
  radiusPx?: number,
): MapStop | null {
  function getPinMiddle({ location }: MapStop): LngLat {
    return offsetPosition(toLngLat(location), 0, -PIN_MIDDLE_PX, press.zoom);
  }
  return findPressedItem(press, stops, getPinMiddle, radiusPx);
}

export function createLitBuildingOverlay(stops: MapStop[]): MapOverlay {
  const features = stops.flatMap(({ buildingOutline }) =>
    buildingOutline ? [createFeature(buildingOutline)] : [],
  );
  return { id: 'lit-buildings', data: collectFeatures(features), layers: BUILDING_LAYERS };
}

/** Two sources, so that the dots are drawn even if the glyphs for the numbers cannot be loaded. */
export function createStopOverlays(
  stops: MapStop[],
  nextStopId: string | null = null,
  visitedStopIds: string[] = [],
): MapOverlay[] {
  function getState(stopId: string): StopState {
    if (visitedStopIds.includes(stopId)) return 'visited';
    return stopId === nextStopId ? 'next' : 'upcoming';
  }

  const data = collectFeatures(
    stops.map(({ id, order, location, isPhotoPoint }) => {
      const state = getState(id);
      return createPointFeature(toLngLat(location), {
        state,
        order,
        label: state === 'visited' ? '' : String(order),
        image: isPhotoPoint ? `stop_${state}_photo` : `stop_${state}`,
      });
    }),
  );
  return [
    { id: 'stop-dots', data, layers: DOT_LAYERS },
    { id: 'stop-markers', data, layers: MARKER_LAYERS },
  ];
}
