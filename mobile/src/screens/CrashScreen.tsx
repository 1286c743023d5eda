import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/kit/EmptyState';
import { Screen } from '../components/kit/Screen';
import { Button } from '../components/kit/Button';
import { useAppSelector, useWalkController } from '../state/hooks';
import { selectActiveWalk } from '../state/walks/walksSlice';

/** Replaces the screens after a render error. The walk runs outside React and is unaffected. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { pauseWalk } = useWalkController();
  const isWalking = useAppSelector(state => selectActiveWalk(state) !== undefined);
  return (
    <Screen
      footer={
        isWalking && (
          <Button variant="secondary" icon="pause" label={t('walk.pause')} onPress={pauseWalk} />
        )
      }
    >
      <EmptyState
        icon="lightbulb-off-outline"
        title={t('common.errorTitle')}
        message={t(isWalking ? 'common.crashMessage' : 'common.errorMessage')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
