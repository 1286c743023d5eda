import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../state/hooks';
import { selectPackDownload } from '../../state/packs/packsSlice';
import { VoteOutcome } from '../favourites/VoteOutcome';
import { AppText } from '../kit/AppText';
import { Banner } from '../kit/Banner';
import { PageTitle } from '../kit/PageTitle';
import { Screen } from '../kit/Screen';
import { Section } from '../kit/Section';
import { TrailPreviewMap } from '../map/TrailPreviewMap';
import { TrailGallery } from '../photo/TrailGallery';
import { StartWalkActions } from '../walk/StartWalkActions';
import { GuidePicker } from './GuidePicker';
import { HeroScrollView } from './HeroScrollView';
import { TrailStatistics, TrailTags } from './TrailFacts';
import { TrailStopList } from './TrailStopList';
import { TreatCard } from './TreatCard';
import { useGuideChoice } from './useGuideChoice';
import type { AvailableTrail } from './useTrailDetail';

/** Trail Detail, once there is a trail to show. */
export function TrailOverview(detail: AvailableTrail): ReactElement {
  const { trail, publishedTrail, pack, isUnpublished } = detail;
  const { t } = useTranslation();
  const guideChoice = useGuideChoice(detail);
  const isDownloading = useAppSelector(
    state => selectPackDownload(state, trail.id)?.status === 'downloading',
  );
  // A download that finishes here must not reload the map.
  const [initialPack] = useState(pack);
  const isInitialPackCurrent = initialPack?.packVersion === trail.packVersion;
  const basemapPack = detail.isOffline || isInitialPackCurrent ? pack : undefined;

  return (
    <Screen
      isScrollable={false}
      footer={
        <StartWalkActions
          trailId={trail.id}
          publishedVersion={trail.packVersion}
          guide={guideChoice.guide}
        />
      }
    >
      <HeroScrollView
        title={trail.name}
        hero={<TrailPreviewMap trail={trail} pack={basemapPack} isTwinkling={!isDownloading} />}
      >
        <View>
          <AppText variant="caption" color="gold">
            {t(`trail.kinds.${trail.kind}`)}
          </AppText>
          <PageTitle title={trail.name} />
        </View>
        {isUnpublished && <Banner tone="warning" message={t('trail.unpublished')} />}
        <TrailStatistics trail={trail} />
        <GuidePicker choice={guideChoice} pack={pack} />
        <Section title={t('trail.about')}>
          {trail.description !== '' && <AppText>{trail.description}</AppText>}
          <TrailTags trail={trail} />
        </Section>
        {trail.treatText ? <TreatCard treatText={trail.treatText} /> : null}
        {publishedTrail && (
          <VoteOutcome trailId={trail.id} votingState={publishedTrail.votingState} />
        )}
        <TrailStopList stops={trail.stops} />
        {publishedTrail && <TrailGallery trailId={trail.id} />}
      </HeroScrollView>
    </Screen>
  );
}
