import { GUIDES } from '@glimmerlane/core/model/guide';
import type { Guide, SpeechSample } from '@glimmerlane/core/model/guide';
import type { TrailPack } from '@glimmerlane/core/model/pack';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../state/hooks';
import { getPackReference } from '../../storage/packFiles';
import { getPackFilePath } from '../../storage/packPaths';
import { useSpeechSample } from '../guide/useSpeechSample';
import type { StoredSample } from '../guide/useSpeechSample';
import { Row } from '../kit/Row';
import { Section } from '../kit/Section';
import { GuideOption } from './GuideOption';
import type { GuideChoice } from './useGuideChoice';

interface GuidePickerProps {
  choice: GuideChoice;
  pack?: TrailPack;
}

export function GuidePicker({ choice, pack }: GuidePickerProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const navigation = useNavigation();
  const { activeId, isLoading, playSample, stopSample } = useSpeechSample();
  const activeStatus = isLoading ? 'loading' : 'playing';

  useEffect(() => navigation.addListener('blur', stopSample), [navigation, stopSample]);

  async function loadGreeting(guide: Guide): Promise<SpeechSample | StoredSample> {
    const greeting = pack?.stockLines.find(line => line.guide === guide && line.key === 'greeting');
    if (!pack || !greeting || !choice.installedGuides.includes(guide))
      return api.getGuideGreeting(guide);
    const path = getPackFilePath(getPackReference(pack), greeting.audioPath);
    return { path, durationMs: greeting.durationMs };
  }

  return (
    <Section title={t('trail.chooseGuide')}>
      <Row role="radiogroup" aria-label={t('trail.chooseGuide')} style={styles.cards}>
        {GUIDES.map(guide => (
          <GuideOption
            key={guide}
            guide={guide}
            isAvailable={choice.availableGuides.includes(guide)}
            isSelected={guide === choice.guide}
            onSelect={() => choice.chooseGuide(guide)}
            sampleStatus={activeId === guide ? activeStatus : 'idle'}
            onToggleSample={() =>
              activeId === guide ? stopSample() : playSample(guide, () => loadGreeting(guide))
            }
          />
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch' },
});
