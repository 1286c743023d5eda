import { Camera, GeoJSONSource, Images, Layer, Map } from '@maplibre/maplibre-react-native';
import type { CameraRef, ViewState } from '@maplibre/maplibre-react-native';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import type { MapCamera, MapOverlay, MapViewProps } from './MapView';
import { nativeMapImages } from './nativeMapImages';

const MemoizedLayer = memo(Layer);

const OverlaySource = memo(function OverlaySource({ id, data, layers }: MapOverlay): ReactElement {
  // Given an object, GeoJSONSource would serialise it again whenever a layer changes.
  const json = useMemo(() => JSON.stringify(data), [data]);
  return (
    <GeoJSONSource id={id} data={json}>
      {layers.map(layer => (
        <MemoizedLayer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

export function NativeMapView({
  mapStyle,
  overlays,
  initialCamera,
  cameraMove,
  minZoom,
  maxZoom,
  isInteractive,
  onPress,
  onGestureStart,
  onCameraChange,
  onCameraIdle,
}: MapViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [initialViewState] = useState({ center: initialCamera.centre, zoom: initialCamera.zoom });
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);

  // Before the style has loaded, the native camera throws or drops a move.
  useEffect(() => {
    if (!isStyleLoaded || cameraMove === null) return;
    const { centre, zoom, durationMs, easing } = cameraMove;
    if (durationMs === 0) cameraRef.current?.jumpTo({ center: centre, zoom });
    else cameraRef.current?.easeTo({ center: centre, zoom, duration: durationMs, easing });
  }, [isStyleLoaded, cameraMove]);

  // Early events describe the engine's default camera, or on Android no camera at all.
  function reportCamera({ center, zoom }: ViewState, listener: (camera: MapCamera) => void): void {
    if (isStyleLoaded && center) listener({ centre: center, zoom });
  }

  return (
    <Map
      mapStyle={mapStyle}
      // A SurfaceView ignores clipping and lags behind the scroll view that holds a preview.
      androidView={isInteractive ? 'surface' : 'texture'}
      attribution={false}
      logo={false}
      compass={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onPress={({ nativeEvent }) => onPress(nativeEvent.lngLat)}
      onRegionWillChange={({ nativeEvent }) => {
        // Both platforms also set `userInteraction` for some animations that the app starts.
        if (nativeEvent.userInteraction && !nativeEvent.animated) onGestureStart();
      }}
      onRegionIsChanging={({ nativeEvent }) => reportCamera(nativeEvent, onCameraChange)}
      onRegionDidChange={({ nativeEvent }) => reportCamera(nativeEvent, onCameraIdle)}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={minZoom}
        maxZoom={maxZoom}
      />
      <Images images={nativeMapImages} />
      {overlays.map(overlay => (
        <OverlaySource key={overlay.id} {...overlay} />
      ))}
    </Map>
  );
}
