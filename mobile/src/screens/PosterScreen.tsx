import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/kit/AppText';
import { Banner } from '../components/kit/Banner';
import { Button } from '../components/kit/Button';
import { Screen } from '../components/kit/Screen';
import { showErrorToast } from '../components/kit/showToast';
import { useDraft } from '../components/organise/draftContext';
import { formatTrailName } from '../components/organise/formatTrail';
import { TrailCodeCard } from '../components/organise/TrailCodeCard';
import { useSharePosterMutation } from '../state/queries/organiserQueries';

export function PosterScreen(): ReactElement {
  const { t } = useTranslation();
  const { trailId, content, serverDraft } = useDraft();
  const [sharePoster, { isLoading }] = useSharePosterMutation();
  const footer = (
    <Button
      icon="printer-outline"
      label={t('organise.poster.share')}
      isLoading={isLoading}
      onPress={() => void sharePoster(trailId).unwrap().catch(showErrorToast)}
    />
  );
  return (
    <Screen title={t('organise.poster.title')} footer={footer}>
      {serverDraft?.status !== 'published' && (
        <Banner tone="warning" message={t('organise.poster.unpublished')} />
      )}
      <TrailCodeCard trailId={trailId} trailName={formatTrailName(content.name)} />
      <AppText variant="caption" color="quietText" isCentered>
        {t('organise.poster.hint')}
      </AppText>
    </Screen>
  );
}
