import { splitLetters } from '@glimmerlane/core/rules/magicWord';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Celebration } from '../components/arrival/Celebration';
import { WalkSummary } from '../components/arrival/WalkSummary';
import { Button } from '../components/kit/Button';
import { Card } from '../components/kit/Card';
import { Icon } from '../components/kit/Icon';
import { ListRow } from '../components/kit/ListRow';
import { Screen } from '../components/kit/Screen';
import { OwnPhotos } from '../components/photo/OwnPhotos';
import { TreatClaimCard } from '../components/word/TreatClaimCard';
import { WordTiles } from '../components/word/WordTiles';
import type { WalkScreenProps } from '../navigation/withWalk';

export function FinishScreen({ navigation, walk, pack }: WalkScreenProps<'Finish'>): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <Button
      label={t('common.done')}
      variant="secondary"
      onPress={() => navigation.popTo('Tabs', { screen: 'MyWalks' })}
    />
  );
  return (
    <Screen footer={footer}>
      <Celebration guide={walk.guide} overline={pack.name} title={t('finish.title')} hasBurst />
      {pack.magicWord !== null && <WordTiles letters={splitLetters(pack.magicWord)} />}
      <TreatClaimCard walk={walk} pack={pack} />
      <WalkSummary walk={walk} />
      <Card>
        {pack.hasStory && (
          <ListRow
            title={t('finish.readStory')}
            leading={<Icon name="book-open-page-variant" color="gold" />}
            onPress={() => navigation.navigate('Story', { walkId: walk.id })}
          />
        )}
        <ListRow
          title={t('finish.vote')}
          leading={<Icon name="heart" color="berryText" />}
          onPress={() => navigation.popTo('Tabs', { screen: 'Favourites' })}
        />
      </Card>
      <OwnPhotos walkId={walk.id} />
    </Screen>
  );
}
