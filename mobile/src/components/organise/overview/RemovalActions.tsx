import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/stack';
import {
  useDeleteTrailMutation,
  useUnpublishTrailMutation,
} from '../../../state/queries/organiserQueries';
import { showToast } from '../../kit/showToast';
import { ConfirmedAction } from '../ConfirmedAction';
import { useDraft } from '../draftContext';
import { formatTrailName } from '../formatTrail';

export function RemovalActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { trailId, content, serverDraft } = useDraft();
  const [unpublishTrail] = useUnpublishTrailMutation();
  const [deleteTrail] = useDeleteTrailMutation();

  async function handleUnpublish(): Promise<void> {
    await unpublishTrail(trailId).unwrap();
    showToast(t('organise.overview.unpublished'));
  }

  async function handleDelete(): Promise<void> {
    await deleteTrail(trailId).unwrap();
    navigation.popToTop();
    showToast(t('organise.overview.deleted'));
  }

  return (
    <>
      {serverDraft?.status === 'published' && (
        <ConfirmedAction
          trigger={{
            label: t('organise.overview.unpublish'),
            icon: 'lightbulb-off-outline',
            variant: 'secondary',
          }}
          title={t('organise.overview.unpublishTitle')}
          message={t('organise.overview.unpublishMessage')}
          confirmation={{ label: t('organise.overview.confirmUnpublish'), variant: 'danger' }}
          onConfirm={handleUnpublish}
        />
      )}
      <ConfirmedAction
        trigger={{
          label: t('organise.overview.delete'),
          icon: 'trash-can-outline',
          variant: 'secondary',
        }}
        title={t('organise.overview.deleteTitle')}
        message={t('organise.overview.deleteMessage', { name: formatTrailName(content.name) })}
        confirmation={{ label: t('common.delete'), variant: 'danger' }}
        onConfirm={handleDelete}
      />
    </>
  );
}
