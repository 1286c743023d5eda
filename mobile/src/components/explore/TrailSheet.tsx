import type BottomSheet from '@gorhom/bottom-sheet';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { TrailSummary } from '@glimmerlane/core/model/trail';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../navigation/stack';
import { spacing, targetSizes } from '../../theme/theme';
import { AppText } from '../kit/AppText';
import { Banner } from '../kit/Banner';
import { Button } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { layout } from '../kit/layout';
import { Row } from '../kit/Row';
import { Sheet, SHEET_HANDLE_HEIGHT } from '../kit/Sheet';
import { Touchable } from '../kit/Touchable';
import { useSystemBack } from '../kit/useSystemBack';
import { TrailRow } from '../trail/TrailRow';

interface TrailSheetProps {
  trails: TrailSummary[];
  isTruncated: boolean;
  /** The height at which the sheet opens. */
  restingHeight: number;
  emptyState: ReactElement;
  onCollapsedChange(isCollapsed: boolean): void;
}

export const COLLAPSED_SHEET_HEIGHT = SHEET_HANDLE_HEIGHT + targetSizes.regular + spacing.sm;

const SNAP_INDEXES = { collapsed: 0, resting: 1, expanded: 2 };

function renderTrail({ item }: { item: TrailSummary }): ReactElement {
  return <TrailRow trail={item} />;
}

export function TrailSheet({
  trails,
  isTruncated,
  restingHeight,
  emptyState,
  onCollapsedChange,
}: TrailSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(
    () => [COLLAPSED_SHEET_HEIGHT, restingHeight, '100%'],
    [restingHeight],
  );
  const countKey = isTruncated ? 'explore.truncatedCount' : 'explore.trailCount';
  useSystemBack(isFocused && isExpanded, () => sheetRef.current?.snapToIndex(SNAP_INDEXES.resting));

  return (
    <Sheet
      ref={sheetRef}
      index={SNAP_INDEXES.resting}
      snapPoints={snapPoints}
      onChange={index => {
        setIsExpanded(index === SNAP_INDEXES.expanded);
        onCollapsedChange(index === SNAP_INDEXES.collapsed);
      }}
    >
      <Row style={styles.header}>
        <Touchable
          aria-expanded={isExpanded}
          accessibilityHint={t(isExpanded ? 'explore.collapseList' : 'explore.expandList')}
          onPress={() =>
            sheetRef.current?.snapToIndex(SNAP_INDEXES[isExpanded ? 'resting' : 'expanded'])
          }
          style={styles.toggle}
        >
          <AppText variant="heading" numberOfLines={1} style={layout.shrink}>
            {trails.length > 0 ? t(countKey, { count: trails.length }) : t('explore.title')}
          </AppText>
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color="quietText" />
        </Touchable>
        <Button
          label={t('explore.scan')}
          icon="qrcode-scan"
          onPress={() => navigation.navigate('Scan')}
        />
      </Row>
      <BottomSheetFlatList
        data={trails}
        renderItem={renderTrail}
        contentContainerStyle={styles.list}
        ListEmptyComponent={emptyState}
        ListFooterComponent={isTruncated ? <Banner message={t('explore.truncatedHint')} /> : null}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: targetSizes.regular,
  },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
