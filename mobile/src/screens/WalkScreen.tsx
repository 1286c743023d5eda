import { getCollectedLetters } from '@glimmerlane/core/rules/magicWord';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/kit/IconButton';
import { layout } from '../components/kit/layout';
import { SHEET_HANDLE_HEIGHT } from '../components/kit/Sheet';
import { showToast } from '../components/kit/showToast';
import type { CameraMode } from '../components/map/WalkMap';
import { GuideCard } from '../components/walk/GuideCard';
import { GuidedMap } from '../components/walk/GuidedMap';
import { HoldHandsCard } from '../components/walk/HoldHandsCard';
import { ManualDirectionsCard } from '../components/walk/ManualDirectionsCard';
import { StopDrawer } from '../components/walk/StopDrawer';
import { useWalkFlow } from '../components/walk/useWalkFlow';
import { WalkActionBar } from '../components/walk/WalkActionBar';
import { WalkStatusPill } from '../components/walk/WalkStatusPill';
import { LetterBadge } from '../components/word/LetterBadge';
import type { WalkScreenProps } from '../navigation/withWalk';
import { useAppSelector } from '../state/hooks';
import { selectIsHoldHandsCardVisible } from '../state/walks/guidanceSlice';
import { floatingShadow, spacing, targetSizes } from '../theme/theme';

export function WalkScreen({ navigation, walk, pack }: WalkScreenProps<'Walk'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isHoldHandsCardVisible = useAppSelector(selectIsHoldHandsCardVisible);
  const [cameraMode, setCameraMode] = useState<CameraMode>('follow');
  const [headerHeight, setHeaderHeight] = useState(0);
  const [holdHandsHeight, setHoldHandsHeight] = useState<number>(targetSizes.large);
  const [drawerHeight, setDrawerHeight] = useState(SHEET_HANDLE_HEIGHT + targetSizes.large);
  useWalkFlow(walk);

  const isActive = walk.state === 'active';
  const isFollowing = cameraMode === 'follow';
  const letters = getCollectedLetters(pack, walk.visitedStopIds);
  const controlsHeight = isHoldHandsCardVisible ? holdHandsHeight : targetSizes.large;
  const mapPadding = useMemo(
    () => ({
      top: headerHeight,
      bottom: drawerHeight + controlsHeight + spacing.sm,
    }),
    [headerHeight, controlsHeight, drawerHeight],
  );

  function handleStopPress(stopId: string): void {
    const stop = pack.stops.find(({ id }) => id === stopId);
    if (walk.visitedStopIds.includes(stopId))
      navigation.navigate('StopArrived', { walkId: walk.id, stopId });
    else if (stop) showToast(`${stop.order}. ${stop.name}`, 'neutral');
  }

  return (
    <View style={layout.fill}>
      <View style={layout.fill}>
        <GuidedMap
          walk={walk}
          pack={pack}
          padding={mapPadding}
          cameraMode={cameraMode}
          onCameraModeChange={setCameraMode}
          onStopPress={handleStopPress}
        />
        <View
          style={[styles.floatingArea, { top: 0, paddingTop: insets.top + spacing.xs }]}
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          {isActive && walk.manualMode ? (
            <ManualDirectionsCard walk={walk} pack={pack} />
          ) : (
            <GuideCard walkId={walk.id} guide={walk.guide} isActive={isActive} />
          )}
          <WalkStatusPill walk={walk} />
        </View>
        <View style={[styles.floatingArea, { bottom: drawerHeight + spacing.sm }]}>
          {isHoldHandsCardVisible && (
            <View onLayout={event => setHoldHandsHeight(event.nativeEvent.layout.height)}>
              <HoldHandsCard />
            </View>
          )}
          {!isHoldHandsCardVisible && (
            <View style={styles.mapControls}>
              {letters.length > 0 && (
                <LetterBadge
                  letters={letters}
                  onPress={() => navigation.navigate('MagicWord', { walkId: walk.id })}
                />
              )}
              <IconButton
                icon={isFollowing ? 'map-marker-path' : 'crosshairs-gps'}
                size="large"
                accessibilityLabel={t(isFollowing ? 'walk.wholeTrail' : 'walk.recentre')}
                onPress={() => setCameraMode(isFollowing ? 'overview' : 'follow')}
                style={styles.cameraButton}
              />
            </View>
          )}
        </View>
        <StopDrawer
          walk={walk}
          pack={pack}
          collapsedHeight={drawerHeight}
          onCollapsedHeightChange={setDrawerHeight}
        />
      </View>
      <WalkActionBar walk={walk} />
    </View>
  );
}

const styles = StyleSheet.create({
  floatingArea: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  mapControls: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  cameraButton: { ...floatingShadow, marginLeft: 'auto' },
});
