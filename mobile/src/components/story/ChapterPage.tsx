import { isChapterFolded, listChapters } from '@glimmerlane/core/rules/story';
import type { Chapter } from '@glimmerlane/core/rules/story';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WalkProps } from '../../navigation/withWalk';
import { useAppSelector, useWalkController } from '../../state/hooks';
import { selectPlayingChapterStopId } from '../../state/walks/guidanceSlice';
import { colors, radii, spacing } from '../../theme/theme';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { HollySprig } from './HollySprig';

interface ChapterPageProps extends WalkProps {
  chapter: Chapter;
}

/** An unlocked chapter as a storybook page. Showing it unfolded marks it as read. */
export function ChapterPage({ walk, pack, chapter }: ChapterPageProps): ReactElement {
  const { t } = useTranslation();
  const { playChapter, setChapterRead, stopPlayback } = useWalkController();
  const { stopId } = chapter;
  const isPlaying = useAppSelector(selectPlayingChapterStopId) === stopId;
  const isFolded = isChapterFolded(chapter, listChapters(pack.stops), walk.readChapterStopIds);
  const isNewlyRead = !isFolded && !walk.readChapterStopIds.includes(stopId);
  const hasAudio = pack.chapterClips.some(clip => clip.stopId === stopId);

  useEffect(() => {
    if (isNewlyRead) setChapterRead(walk.id, stopId, true);
  }, [isNewlyRead, setChapterRead, stopId, walk.id]);

  return (
    <View style={styles.page}>
      <View style={styles.header}>
        <HollySprig />
        <AppText role="heading" variant="story" style={styles.title}>
          {t('walk.story.chapter', { number: chapter.number })}
        </AppText>
      </View>
      {!isFolded && hasAudio && (
        <Button
          variant="secondary"
          icon={isPlaying ? 'stop' : 'volume-high'}
          label={isPlaying ? t('walk.story.stopListening') : t(`walk.story.listen.${walk.guide}`)}
          onPress={() => (isPlaying ? stopPlayback() : playChapter(walk.id, stopId))}
        />
      )}
      <AppText variant={isFolded ? 'body' : 'story'} color="ink" isCentered={isFolded}>
        {isFolded ? t('walk.story.folded') : chapter.text}
      </AppText>
      {isFolded && (
        <Button
          variant="secondary"
          icon="book-open-page-variant"
          label={t('walk.story.readNow')}
          onPress={() => setChapterRead(walk.id, stopId, true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    gap: spacing.md,
    padding: spacing.xl - spacing.xs,
    marginBottom: spacing.xs,
    backgroundColor: colors.paper,
    borderRadius: radii.card,
    boxShadow: '0 3px 0 #E4D3AC, 0 6px 0 #C7B184',
  },
  header: { alignItems: 'center', gap: spacing.xs },
  title: { color: '#A31B2E', fontSize: 22 },
});
