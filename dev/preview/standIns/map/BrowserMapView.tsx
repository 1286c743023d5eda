import type {
  MapCamera,
  MapOverlay,
  MapViewProps,
} from '@glimmerlane/mobile/src/device/map/MapView';
import { Map, setWorkerUrl } from 'maplibre-gl';
import type { StyleSpecification } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { addMapImages } from './addMapImages';
import { syncOverlays } from './syncOverlays';

/** The element with the test id `map`. Tests and benchmarks read what is drawn through it. */
export interface MapElement extends HTMLDivElement {
  map: Map;
}

setWorkerUrl(workerUrl);

function getCamera(map: Map): MapCamera {
  return { centre: map.getCenter().toArray(), zoom: map.getZoom() };
}

function createMap(container: HTMLElement, getProps: () => MapViewProps): Map {
  const { mapStyle, initialCamera, minZoom, maxZoom, isInteractive } = getProps();
  const map = new Map({
    container,
    minZoom,
    maxZoom,
    style: mapStyle as StyleSpecification,
    center: initialCamera.centre,
    zoom: initialCamera.zoom,
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    keyboard: false,
  });
  map.touchZoomRotate.disableRotation();
  // The app labels the map, as one image.
  for (const name of ['tabindex', 'role', 'aria-label']) map.getCanvas().removeAttribute(name);

  map.on('click', event => getProps().onPress(event.lngLat.toArray()));
  map.on('movestart', event => event.originalEvent && getProps().onGestureStart());
  map.on('wheel', () => isInteractive && getProps().onGestureStart());
  map.on('move', () => getProps().onCameraChange(getCamera(map)));
  map.on('moveend', () => getProps().onCameraIdle(getCamera(map)));
  return map;
}

export function BrowserMapView(props: MapViewProps): ReactElement {
  const { overlays, cameraMove } = props;
  const containerRef = useRef<MapElement>(null);
  const propsRef = useRef(props);
  const drawnOverlaysRef = useRef<MapOverlay[]>([]);
  const [loadedMap, setLoadedMap] = useState<Map | null>(null);

  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const container = containerRef.current as MapElement;
    const unmounting = new AbortController();
    const map = createMap(container, () => propsRef.current);
    container.map = map;
    map.once('style.load', async () => {
      await addMapImages(map, unmounting.signal);
      setLoadedMap(map);
    });
    return () => {
      unmounting.abort();
      map.remove();
    };
  }, []);

  useEffect(() => {
    if (!loadedMap) return;
    syncOverlays(loadedMap, drawnOverlaysRef.current, overlays);
    drawnOverlaysRef.current = overlays;
  }, [loadedMap, overlays]);

  useEffect(() => {
    if (!loadedMap || !cameraMove) return;
    const { centre, zoom, durationMs, easing } = cameraMove;
    const linearEasing = easing === 'linear' && { easing: (fraction: number) => fraction };
    loadedMap.easeTo({ center: centre, zoom, duration: durationMs, ...linearEasing });
  }, [loadedMap, cameraMove]);

  return <div ref={containerRef} data-testid="map" style={{ position: 'absolute', inset: 0 }} />;
}
