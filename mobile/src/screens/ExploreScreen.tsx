import { clamp } from '@glimmerlane/core/geo/plane';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NoTrailsState } from '../components/explore/NoTrailsState';
import { SearchBarButton } from '../components/explore/SearchBar';
import { COLLAPSED_SHEET_HEIGHT, TrailSheet } from '../components/explore/TrailSheet';
import { useExploreTarget } from '../components/explore/useExploreTarget';
import { useVisibleTrails } from '../components/explore/useVisibleTrails';
import { layout } from '../components/kit/layout';
import { StatusPill } from '../components/kit/StatusPill';
import type { Viewport } from '../components/map/camera/viewport';
import { ExploreMap } from '../components/map/ExploreMap';
import { useStackNavigation } from '../navigation/stack';
import { selectIsViewFree, viewMoved, viewRequested } from '../state/explore/exploreSlice';
import { useAppDispatch, useAppSelector } from '../state/hooks';

const SEARCH_BAR_HEIGHT = 60;

export function ExploreScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const restingSheetHeight = clamp(Math.round(useWindowDimensions().height * 0.36), 216, 330);
  const [isSheetCollapsed, setIsSheetCollapsed] = useState(false);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const isViewFree = useAppSelector(selectIsViewFree);
  const hasUserMovedRef = useRef(false);
  const { target, trailBounds, refetchCoverage } = useExploreTarget();
  const { trails, status, isTruncated, refetchTrails } = useVisibleTrails(viewport);

  function handleViewportChange(nextViewport: Viewport): void {
    setViewport(nextViewport);
    const { centre, zoom } = nextViewport;
    if (hasUserMovedRef.current) dispatch(viewMoved({ centre, zoom }));
  }

  function retryRequests(): void {
    refetchCoverage();
    refetchTrails();
  }

  return (
    <View style={layout.fill}>
      {target && (
        <ExploreMap
          trails={trails}
          target={target}
          isCameraFree={isViewFree}
          isOffline={status === 'offline'}
          padding={{
            top: insets.top + SEARCH_BAR_HEIGHT,
            bottom: isSheetCollapsed ? COLLAPSED_SHEET_HEIGHT : restingSheetHeight,
          }}
          onTrailPress={trailId => navigation.navigate('TrailDetail', { trailId })}
          onClusterPress={(centre, zoom) => dispatch(viewRequested({ centre, zoom }))}
          onGestureStart={() => (hasUserMovedRef.current = true)}
          onViewportChange={handleViewportChange}
        />
      )}
      <View style={[layout.overlay, { top: insets.top }]}>
        <SearchBarButton />
        {status === 'offline' && trails.length > 0 && (
          <StatusPill icon="cloud-off-outline" label={t('explore.showingSaved')} />
        )}
      </View>
      <TrailSheet
        trails={trails}
        isTruncated={isTruncated}
        restingHeight={restingSheetHeight}
        emptyState={
          <NoTrailsState status={status} trailBounds={trailBounds} onRetry={retryRequests} />
        }
        onCollapsedChange={setIsSheetCollapsed}
      />
    </View>
  );
}
