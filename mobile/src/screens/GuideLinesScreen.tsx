import { applyLineTexts } from '@glimmerlane/core/editing/draftValidation';
import { GUIDES } from '@glimmerlane/core/model/guide';
import type { Guide } from '@glimmerlane/core/model/guide';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ChoiceChips } from '../components/kit/ChoiceChips';
import { EmptyState } from '../components/kit/EmptyState';
import { Screen } from '../components/kit/Screen';
import { bodyStyles } from '../components/kit/ScreenBody';
import { useDraft } from '../components/organise/draftContext';
import { EditorScreen } from '../components/organise/EditorScreen';
import { GuideLineRow } from '../components/organise/lines/GuideLineRow';
import { GuideTip } from '../components/organise/lines/GuideTip';
import { useLinePlayer } from '../components/organise/lines/useLinePlayer';
import type { ScreenProps } from '../navigation/routes';
import { spacing } from '../theme/theme';

export function GuideLinesScreen({ navigation }: ScreenProps<'GuideLines'>): ReactElement {
  const { t } = useTranslation();
  const { trailId, content, serverDraft } = useDraft();
  const [guide, setGuide] = useState<Guide>('santa');
  const { activeId, isLoading, playLine, stopSample } = useLinePlayer();
  const lines = applyLineTexts(content, serverDraft?.guideLines ?? []);

  const editLine = useCallback(
    (lineId: string) => navigation.navigate('EditGuideLine', { trailId, lineId }),
    [navigation, trailId],
  );

  if (lines.length === 0) {
    return (
      <Screen title={t('organise.lines.title')}>
        <EmptyState
          icon="account-voice"
          title={t('organise.lines.emptyTitle')}
          message={t('organise.lines.emptyMessage')}
          action={{
            label: t('organise.lines.openMap'),
            onPress: () => navigation.navigate('EditMap', { trailId }),
          }}
        />
      </Screen>
    );
  }

  const header = (
    <View style={styles.header}>
      <ChoiceChips<Guide>
        accessibilityLabel={t('organise.lines.guide')}
        options={GUIDES.map(value => ({ value, label: t(`organise.lines.guides.${value}`) }))}
        value={guide}
        onChange={setGuide}
      />
      <GuideTip
        guide={guide}
        isSpeaking={activeId !== null && !isLoading}
        text={t('organise.lines.intro')}
      />
    </View>
  );
  return (
    <EditorScreen title={t('organise.lines.title')} isScrollable={false}>
      <FlatList
        data={lines.filter(line => line.guide === guide)}
        contentContainerStyle={[bodyStyles.content, styles.list]}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <GuideLineRow
            line={item}
            isPlaying={item.id === activeId}
            onEdit={editLine}
            onPlay={playLine}
            onStop={stopSample}
          />
        )}
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, marginBottom: spacing.sm },
  list: { gap: spacing.sm },
});
