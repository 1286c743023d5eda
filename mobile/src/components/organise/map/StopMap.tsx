import { toStop } from '@glimmerlane/core/editing/draftContent';
import { getRouteStatus } from '@glimmerlane/core/editing/editorProblems';
import type { Bounds } from '@glimmerlane/core/model/geometry';
import type { BusyZone } from '@glimmerlane/core/model/route';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { selectIsOnline } from '../../../state/device/deviceSlice';
import { useAppSelector } from '../../../state/hooks';
import { spacing } from '../../../theme/theme';
import { layout } from '../../kit/layout';
import { StatusPill } from '../../kit/StatusPill';
import { EditorMap } from '../../map/EditorMap';
import type { EditorMapHandle } from '../../map/EditorMap';
import { useDraft } from '../draftContext';
import { SaveProblemBanner } from '../SaveProblemBanner';
import { useRouteGeneration } from '../useRouteGeneration';
import { getStopBounds } from './editorBounds';
import { MapCard } from './MapCard';
import { MapToolbar } from './MapToolbar';
import { useStopPlacement } from './useStopPlacement';

interface StopMapProps {
  initialBounds: Bounds;
  initialStopId: string | null;
  /** The camera moves here whenever it changes. */
  searchedBounds: Bounds | undefined;
}

const NO_BUSY_ZONES: BusyZone[] = [];

export function StopMap({
  initialBounds,
  initialStopId,
  searchedBounds,
}: StopMapProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useAppSelector(selectIsOnline);
  const { content, serverDraft } = useDraft();
  const mapRef = useRef<EditorMapHandle>(null);
  const [topHeight, setTopHeight] = useState(0);
  const [bottomHeight, setBottomHeight] = useState(0);
  const placement = useStopPlacement(initialStopId);
  const { selection, isMoving, hint, selectStop, placeStop } = placement;
  const routeStatus = getRouteStatus(content, serverDraft);
  const routeGeneration = useRouteGeneration(showStop);
  const mapStops = useMemo(() => content.stops.map(toStop), [content.stops]);

  useEffect(() => {
    if (searchedBounds) mapRef.current?.fitBounds(searchedBounds);
  }, [searchedBounds]);

  function showStop(stopId: string): void {
    const stop = content.stops.find(({ id }) => id === stopId);
    if (stop) mapRef.current?.moveTo(stop.location);
    selectStop(stopId);
  }

  async function generateRoute(): Promise<void> {
    if (!(await routeGeneration.generateRoute())) return;
    selectStop(null);
    if (routeStatus === 'missing') mapRef.current?.fitBounds(getStopBounds(content.stops));
  }

  function toggleStop(stopId: string): void {
    selectStop(stopId === selection?.stop.id ? null : stopId);
  }

  return (
    <View style={layout.fill}>
      <EditorMap
        ref={mapRef}
        initialBounds={initialBounds}
        stops={mapStops}
        selectedStopId={selection?.stop.id ?? null}
        routeGeometry={serverDraft?.routeGeometry ?? null}
        isRouteStale={routeStatus === 'stale'}
        busyZones={serverDraft?.busyZones ?? NO_BUSY_ZONES}
        padding={{ top: topHeight, bottom: bottomHeight }}
        onMapPress={placeStop}
        onStopPress={isMoving ? undefined : toggleStop}
      />
      <View style={[layout.overlay, styles.panels]}>
        <View
          style={[styles.panel, { paddingTop: insets.top + spacing.sm }]}
          onLayout={event => setTopHeight(event.nativeEvent.layout.height)}
        >
          <MapToolbar
            isMoving={isMoving}
            onPlaceAtCentre={() => mapRef.current && placeStop(mapRef.current.getCentre())}
          />
          <StatusPill icon="gesture-tap" label={hint} />
          {!isOnline && <StatusPill icon="cloud-off-outline" label={t('organise.map.offline')} />}
          <SaveProblemBanner />
        </View>
        <View
          style={[styles.panel, layout.shrink, { paddingBottom: insets.bottom + spacing.sm }]}
          onLayout={event => setBottomHeight(event.nativeEvent.layout.height)}
        >
          <MapCard
            placement={placement}
            routeGeneration={routeGeneration}
            onGenerate={generateRoute}
          />
        </View>
      </View>
      {routeGeneration.failureDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  panels: { justifyContent: 'space-between' },
  panel: { gap: spacing.sm, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
});
