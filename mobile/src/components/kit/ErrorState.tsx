import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiFailure } from '../../api/ApiError';
import { describeError } from '../../text/describeError';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = toApiFailure(error).code === 'unreachable';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'lightbulb-off-outline'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
      message={describeError(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
