import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/kit/Banner';
import { Button } from '../components/kit/Button';
import { EmptyState } from '../components/kit/EmptyState';
import { ProgressBar } from '../components/kit/ProgressBar';
import { Screen } from '../components/kit/Screen';
import { GuideMessage } from '../components/organise/GuideMessage';
import { ProblemList } from '../components/organise/publish/ProblemList';
import { usePublishing } from '../components/organise/publish/usePublishing';
import { SaveProblemBanner } from '../components/organise/SaveProblemBanner';
import type { ScreenProps } from '../navigation/routes';
import { selectIsOnline } from '../state/device/deviceSlice';
import { useAppSelector } from '../state/hooks';

const GUIDE_MOODS = { ready: 'idle', building: 'speaking', live: 'cheering' } as const;

export function PublishScreen({ navigation, route }: ScreenProps<'Publish'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const { stage, problems, progress, failureMessage, startPublishing } = usePublishing();

  function renderStatus(): ReactElement {
    if (stage === 'blocked') return <ProblemList problems={problems} />;
    if (stage === 'ready' && failureMessage !== null) {
      return (
        <EmptyState
          icon="lightbulb-off-outline"
          title={t('organise.publish.failedTitle')}
          message={failureMessage}
        />
      );
    }
    return (
      <GuideMessage
        mood={GUIDE_MOODS[stage]}
        title={t(`organise.publish.${stage}Title`)}
        message={t(`organise.publish.${stage}Message`)}
      >
        {stage === 'building' && (
          <ProgressBar accessibilityLabel={t('organise.publish.progress')} progress={progress} />
        )}
        {stage === 'building' && !isOnline && (
          <Banner icon="cloud-off-outline" message={t('organise.publish.offline')} />
        )}
      </GuideMessage>
    );
  }

  function renderFooter(): ReactElement | null {
    if (stage === 'building') return null;
    if (stage === 'live') {
      return (
        <>
          <Button
            icon="qrcode"
            label={t('organise.publish.getPoster')}
            onPress={() => navigation.replace('Poster', route.params)}
          />
          <Button variant="secondary" label={t('common.done')} onPress={navigation.goBack} />
        </>
      );
    }
    return (
      <Button
        icon="lightbulb-on"
        label={t(failureMessage === null ? 'organise.publish.publish' : 'organise.publish.retry')}
        isDisabled={stage === 'blocked'}
        onPress={startPublishing}
      />
    );
  }

  return (
    <Screen title={t('organise.publish.title')} footer={renderFooter()}>
      <SaveProblemBanner />
      {renderStatus()}
    </Screen>
  );
}
