import type { VoteResults } from '@glimmerlane/core/model/vote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/kit/AppText';
import { Banner } from '../components/kit/Banner';
import { Button } from '../components/kit/Button';
import { Card } from '../components/kit/Card';
import { ErrorState } from '../components/kit/ErrorState';
import { LoadingState } from '../components/kit/LoadingState';
import { Screen } from '../components/kit/Screen';
import { showErrorToast } from '../components/kit/showToast';
import { ConfirmedAction } from '../components/organise/ConfirmedAction';
import { VoteTally } from '../components/organise/VoteTally';
import type { ScreenProps } from '../navigation/routes';
import { selectIsForeground } from '../state/device/deviceSlice';
import { useAppSelector } from '../state/hooks';
import { useGetVoteResultsQuery, useSetVotingMutation } from '../state/queries/voteQueries';
import { describeError } from '../text/describeError';

const POLL_INTERVAL_MS = 10_000;

export function VotingControlScreen({ route }: ScreenProps<'VotingControl'>): ReactElement {
  const { trailId } = route.params;
  const { t } = useTranslation();
  const pollingInterval = useAppSelector(selectIsForeground) ? POLL_INTERVAL_MS : 0;
  const { data: results, error, refetch } = useGetVoteResultsQuery(trailId, { pollingInterval });
  const [setVoting, { isLoading }] = useSetVotingMutation();

  function renderFooter({ votingState }: VoteResults): ReactElement {
    if (votingState === 'open') {
      return (
        <ConfirmedAction
          trigger={{ label: t('organise.voting.close'), icon: 'trophy-outline' }}
          title={t('organise.voting.closeTitle')}
          message={t('organise.voting.closeMessage')}
          confirmation={{ label: t('organise.voting.confirmClose') }}
          onConfirm={() => setVoting({ trailId, action: 'close' }).unwrap()}
        />
      );
    }
    return (
      <Button
        icon="vote-outline"
        variant={votingState === 'closed' ? 'secondary' : 'primary'}
        label={t(votingState === 'closed' ? 'organise.voting.reopen' : 'organise.voting.open')}
        isLoading={isLoading}
        onPress={() => void setVoting({ trailId, action: 'open' }).unwrap().catch(showErrorToast)}
      />
    );
  }

  if (!results) {
    return (
      <Screen title={t('organise.voting.title')}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }

  const header = (
    <>
      {error && <Banner tone="warning" message={describeError(error)} />}
      <Card role="status" aria-live="polite">
        <AppText variant="heading" color={results.votingState === 'open' ? 'holly' : 'text'}>
          {t(`organise.voting.states.${results.votingState}`)}
        </AppText>
        <AppText color="quietText">
          {t(`organise.voting.explanations.${results.votingState}`)}
        </AppText>
      </Card>
    </>
  );
  return (
    <Screen title={t('organise.voting.title')} isScrollable={false} footer={renderFooter(results)}>
      <VoteTally results={results} header={header} />
    </Screen>
  );
}
