import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/kit/Button';
import { Screen } from '../components/kit/Screen';
import { useDraft } from '../components/organise/draftContext';
import { formatTrailName } from '../components/organise/formatTrail';
import { InvalidTextBanner } from '../components/organise/InvalidTextBanner';
import { BuildMenu } from '../components/organise/overview/BuildMenu';
import { DraftSummary } from '../components/organise/overview/DraftSummary';
import { EventMenu } from '../components/organise/overview/EventMenu';
import { RemovalActions } from '../components/organise/overview/RemovalActions';
import { usePublishing } from '../components/organise/publish/usePublishing';
import { SaveProblemBanner } from '../components/organise/SaveProblemBanner';
import type { ScreenProps } from '../navigation/routes';

export function TrailEditorScreen({ navigation }: ScreenProps<'TrailEditor'>): ReactElement {
  const { t } = useTranslation();
  const { trailId, content, serverDraft } = useDraft();
  const { stage, startPublishing } = usePublishing();
  const isPublished = serverDraft?.status === 'published';
  const wasPublished = serverDraft !== null && serverDraft.packVersion > 0;

  function getPublishLabel(): string {
    if (stage === 'building') return t('organise.publish.showProgress');
    return t(isPublished ? 'organise.publish.publishChanges' : 'organise.publish.publish');
  }

  function handlePublish(): void {
    if (stage === 'ready') startPublishing();
    navigation.navigate('Publish', { trailId });
  }

  return (
    <Screen
      title={formatTrailName(content.name)}
      footer={
        stage !== 'live' && (
          <Button icon="lightbulb-on" label={getPublishLabel()} onPress={handlePublish} />
        )
      }
    >
      <DraftSummary />
      <SaveProblemBanner />
      <InvalidTextBanner />
      {isPublished && <EventMenu serverDraft={serverDraft} />}
      <BuildMenu />
      {!isPublished && wasPublished && <EventMenu serverDraft={serverDraft} />}
      <RemovalActions />
    </Screen>
  );
}
