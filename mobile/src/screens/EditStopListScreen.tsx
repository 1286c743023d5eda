import { measureDistanceM, toLngLat } from '@glimmerlane/core/geo/projection';
import { splitLetters } from '@glimmerlane/core/rules/magicWord';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyState } from '../components/kit/EmptyState';
import { useDraft, useEditDraft } from '../components/organise/draftContext';
import { EditorScreen } from '../components/organise/EditorScreen';
import { StopListRow } from '../components/organise/stops/StopListRow';
import type { ScreenProps } from '../navigation/routes';

/** The default keeps all 100 rows mounted, which slows each reorder. */
const RENDERED_SCREEN_COUNT = 5;

export function EditStopListScreen({ navigation }: ScreenProps<'EditStopList'>): ReactElement {
  const { t } = useTranslation();
  const { trailId, content } = useDraft();
  const editDraft = useEditDraft();
  const [movedStopId, setMovedStopId] = useState<string | null>(null);
  const positions = content.stops.map(stop => toLngLat(stop.location));
  const letters = splitLetters(content.magicWord);

  const openStop = useCallback(
    (stopId: string) => navigation.navigate('EditStop', { trailId, stopId }),
    [navigation, trailId],
  );
  const reorderStop = useCallback(
    (stopId: string, targetIndex: number) => {
      editDraft({ type: 'reorderStop', stopId, targetIndex });
      setMovedStopId(stopId);
    },
    [editDraft],
  );

  return (
    <EditorScreen title={t('organise.stopList.title')} isScrollable={false}>
      <FlatList
        data={content.stops}
        windowSize={RENDERED_SCREEN_COUNT}
        ListEmptyComponent={
          <EmptyState
            icon="map-marker-plus-outline"
            title={t('organise.stopList.emptyTitle')}
            message={t('organise.stopList.emptyMessage')}
          />
        }
        renderItem={({ item, index }) => (
          <StopListRow
            stop={item}
            index={index}
            isLast={index === content.stops.length - 1}
            wasMoved={item.id === movedStopId}
            gapM={index === 0 ? null : measureDistanceM(positions[index - 1], positions[index])}
            letter={item.letterIndex === null ? undefined : letters[item.letterIndex]}
            onOpen={openStop}
            onReorder={reorderStop}
          />
        )}
      />
    </EditorScreen>
  );
}
