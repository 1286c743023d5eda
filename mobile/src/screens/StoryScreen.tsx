import { listChapters } from '@glimmerlane/core/rules/story';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { AppText } from '../components/kit/AppText';
import { Screen } from '../components/kit/Screen';
import { bodyStyles } from '../components/kit/ScreenBody';
import { TitledCard } from '../components/kit/TitledCard';
import { ChapterPage } from '../components/story/ChapterPage';
import type { WalkProps } from '../navigation/withWalk';

export function StoryScreen({ walk, pack }: WalkProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t(walk.state === 'finished' ? 'walk.story.wholeTitle' : 'walk.story.title')}
      isScrollable={false}
    >
      <FlatList
        focusable
        data={listChapters(pack.stops)}
        keyExtractor={chapter => chapter.stopId}
        contentContainerStyle={bodyStyles.content}
        renderItem={({ item: chapter }) =>
          walk.visitedStopIds.includes(chapter.stopId) ? (
            <ChapterPage walk={walk} pack={pack} chapter={chapter} />
          ) : (
            <TitledCard icon="lock" title={t('walk.story.chapter', { number: chapter.number })}>
              <AppText color="quietText">
                {t('walk.story.locked', { name: chapter.stopName })}
              </AppText>
            </TitledCard>
          )
        }
      />
    </Screen>
  );
}
