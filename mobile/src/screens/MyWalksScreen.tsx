import type { Walk } from '@glimmerlane/core/model/walk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountButton } from '../components/account/AccountButton';
import { EmptyState } from '../components/kit/EmptyState';
import { Section } from '../components/kit/Section';
import { TabScreen } from '../components/kit/TabScreen';
import { DownloadedTrailCard } from '../components/myWalks/DownloadedTrailCard';
import { WalkCard } from '../components/myWalks/WalkCard';
import { OwnPhotos } from '../components/photo/OwnPhotos';
import { useStackNavigation } from '../navigation/stack';
import { useAppSelector } from '../state/hooks';
import { selectInstalledPacks } from '../state/packs/packsSlice';
import { selectOwnPhotoCount } from '../state/photos/photoSelectors';
import { selectWalks } from '../state/walks/walksSlice';
import { getPackReference } from '../storage/packFiles';
import { getPackKey } from '../storage/packPaths';

function WalkSection({ title, walks }: { title: string; walks: Walk[] }): ReactElement | null {
  if (walks.length === 0) return null;
  return (
    <Section title={title}>
      {walks.map(walk => (
        <WalkCard key={walk.id} walk={walk} />
      ))}
    </Section>
  );
}

export function MyWalksScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const walks = useAppSelector(selectWalks);
  const photoCount = useAppSelector(selectOwnPhotoCount);
  const walkedPackKeys = walks.map(getPackKey);
  const unwalkedPacks = useAppSelector(selectInstalledPacks).filter(
    pack => !walkedPackKeys.includes(getPackKey(getPackReference(pack))),
  );

  return (
    <TabScreen title={t('common.tabs.MyWalks')} headerAction={<AccountButton />}>
      {walks.length + unwalkedPacks.length + photoCount === 0 && (
        <EmptyState
          icon="star-shooting-outline"
          title={t('myWalks.emptyTitle')}
          message={t('myWalks.emptyMessage')}
          action={{
            label: t('common.findTrail'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Explore' }),
          }}
        />
      )}
      <WalkSection
        title={t('myWalks.inProgress')}
        walks={walks.filter(walk => walk.state !== 'finished')}
      />
      {unwalkedPacks.length > 0 && (
        <Section title={t('myWalks.downloaded')}>
          {unwalkedPacks.map(pack => (
            <DownloadedTrailCard key={getPackKey(getPackReference(pack))} pack={pack} />
          ))}
        </Section>
      )}
      <WalkSection
        title={t('myWalks.finished')}
        walks={walks.filter(walk => walk.state === 'finished')}
      />
      <OwnPhotos />
    </TabScreen>
  );
}
