import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectDraft } from '../../state/drafts/draftSelectors';
import { useAppSelector } from '../../state/hooks';
import { useRefreshDraftQuery } from '../../state/queries/organiserQueries';
import { selectUserId } from '../../state/session/sessionSlice';
import { ErrorState } from '../kit/ErrorState';
import { LoadingState } from '../kit/LoadingState';
import { Screen } from '../kit/Screen';
import { DraftContext } from './draftContext';
import { OrganiserSignInPrompt } from './OrganiserSignInPrompt';
import { useFocusedSelector } from './useFocusedSelector';

interface DraftProviderProps {
  trailId: string;
  /** Also requests the draft when the phone already has a copy. */
  shouldRefresh: boolean;
  children: ReactNode;
}

/** Renders a screen of the trail editor once the account's own draft is on the phone. */
export function DraftProvider({
  trailId,
  shouldRefresh,
  children,
}: DraftProviderProps): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const draft = useFocusedSelector(state => selectDraft(state, trailId));
  const shouldRequest = draft === null || (shouldRefresh && draft.baseRevision > 0);
  const { error, isFetching, refetch } = useRefreshDraftQuery(trailId, {
    skip: !isSignedIn || !shouldRequest,
  });

  function renderPlaceholder(): ReactElement {
    if (!isSignedIn) return <OrganiserSignInPrompt />;
    return error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  }

  if (draft) return <DraftContext value={draft}>{children}</DraftContext>;
  return <Screen title={t('organise.overview.title')}>{renderPlaceholder()}</Screen>;
}
