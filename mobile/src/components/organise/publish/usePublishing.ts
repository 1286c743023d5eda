import { findEditorProblems } from '@glimmerlane/core/editing/editorProblems';
import type { EditorProblem } from '@glimmerlane/core/editing/editorProblems';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isPublishedVersion } from '../../../state/drafts/draftSelectors';
import { usePublishTrailMutation } from '../../../state/queries/organiserQueries';
import { describeError } from '../../../text/describeError';
import { useDraft } from '../draftContext';

type PublishStage = 'blocked' | 'ready' | 'building' | 'live';

interface Publishing {
  stage: PublishStage;
  problems: EditorProblem[];
  /** From 0 to 1, while building. */
  progress: number;
  /** Why the last attempt failed. */
  failureMessage: string | null;
  startPublishing(): void;
}

export function usePublishing(): Publishing {
  const { t } = useTranslation();
  const draft = useDraft();
  const { trailId, content, serverDraft } = draft;
  const job = serverDraft?.publishJob;
  // The key shares one request between the overview, which starts it, and the Publish screen.
  const [publishTrail, request] = usePublishTrailMutation({ fixedCacheKey: `publish-${trailId}` });
  const problems = useMemo(() => findEditorProblems(content, serverDraft), [content, serverDraft]);

  function getStage(): PublishStage {
    if (request.isLoading || job?.state === 'building') return 'building';
    if (problems.length > 0) return 'blocked';
    return isPublishedVersion(draft) ? 'live' : 'ready';
  }

  function getFailureMessage(): string | null {
    if (request.error) return describeError(request.error);
    return job?.state === 'failed' ? (job.failureMessage ?? t('common.errorMessage')) : null;
  }

  return {
    stage: getStage(),
    problems,
    progress: job?.state === 'building' ? job.progress : 0,
    failureMessage: getFailureMessage(),
    startPublishing: () => void publishTrail(trailId),
  };
}
