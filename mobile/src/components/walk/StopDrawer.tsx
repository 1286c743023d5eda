import type BottomSheet from '@gorhom/bottom-sheet';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { WalkProps } from '../../navigation/withWalk';
import { useWalkController } from '../../state/hooks';
import { spacing } from '../../theme/theme';
import { Sheet, SHEET_HANDLE_HEIGHT } from '../kit/Sheet';
import { useSystemBack } from '../kit/useSystemBack';
import { NextStopSummary } from './NextStopSummary';
import { StopRow } from './StopRow';
import { useGuidanceValue } from './useGuidanceValue';
import { WalkOptions } from './WalkOptions';

interface StopDrawerProps extends WalkProps {
  collapsedHeight: number;
  onCollapsedHeightChange(height: number): void;
}

export function StopDrawer({
  walk,
  pack,
  collapsedHeight,
  onCollapsedHeightChange,
}: StopDrawerProps): ReactElement {
  const isFocused = useIsFocused();
  const { leadToStop } = useWalkController();
  const sheet = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);
  const targetStopId = useGuidanceValue(walk.id, guidance => guidance.targetStopId);
  const canLead = walk.state === 'active' && !walk.manualMode;
  useSystemBack(isFocused && isExpanded, () => sheet.current?.collapse());

  const handleLead = useCallback(
    (stopId: string) => {
      leadToStop(stopId);
      sheet.current?.collapse();
    },
    [leadToStop],
  );

  return (
    <Sheet ref={sheet} snapPoints={snapPoints} onChange={index => setIsExpanded(index > 0)}>
      <NextStopSummary
        walk={walk}
        pack={pack}
        isExpanded={isExpanded}
        onPress={() => sheet.current?.snapToIndex(isExpanded ? 0 : 1)}
        onLayout={event => {
          // A screen that is lower in the stack can report a height of 0.
          const { height } = event.nativeEvent.layout;
          if (height > 0) onCollapsedHeightChange(height + SHEET_HANDLE_HEIGHT);
        }}
      />
      <BottomSheetFlatList
        data={pack.stops}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<WalkOptions walk={walk} pack={pack} />}
        renderItem={({ item: stop }) => (
          <StopRow
            walkId={walk.id}
            stop={stop}
            isVisited={walk.visitedStopIds.includes(stop.id)}
            isTarget={stop.id === targetStopId}
            onLead={canLead ? handleLead : undefined}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
