import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectSaveFailure, selectSaveStatus } from '../../state/drafts/draftSelectors';
import { saveRetried } from '../../state/drafts/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { describeError } from '../../text/describeError';
import { Banner } from '../kit/Banner';
import { ConflictDialog } from './ConflictDialog';
import { useDraft } from './draftContext';
import { ExpiredSessionBanner } from './ExpiredSessionBanner';

/** Shows why the draft cannot be sent, when only the organiser can resolve it. */
export function SaveProblemBanner(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { trailId, serverDraft } = useDraft();
  const status = useAppSelector(state => selectSaveStatus(state, trailId));
  const failure = useAppSelector(state => selectSaveFailure(state, trailId));
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  if (status === 'signedOut') return <ExpiredSessionBanner />;
  if (status === 'refused') {
    return (
      <Banner
        tone="error"
        message={t('organise.sync.refused', { reason: describeError(failure) })}
        action={{ label: t('common.retry'), onPress: () => dispatch(saveRetried({ trailId })) }}
      />
    );
  }
  if (status !== 'conflict' || serverDraft === null) return null;
  return (
    <>
      <Banner
        tone="warning"
        message={t('organise.sync.conflict')}
        action={{ label: t('organise.sync.chooseVersion'), onPress: () => setIsDialogOpen(true) }}
      />
      {isDialogOpen && (
        <ConflictDialog serverDraft={serverDraft} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
