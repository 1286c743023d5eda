import type { DraftContent } from '@glimmerlane/core/editing/draftContent';
import { listDifferingFields } from '@glimmerlane/core/editing/draftDifferences';
import type { ConflictChoice } from '@glimmerlane/core/editing/workingCopy';
import type { TrailDraft } from '@glimmerlane/core/model/draft';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { conflictResolved } from '../../state/drafts/draftsSlice';
import { useAppDispatch } from '../../state/hooks';
import { formatDate } from '../../text/format';
import { AppText } from '../kit/AppText';
import type { ButtonProps } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { useDraft } from './draftContext';
import { formatTrailName } from './formatTrail';

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View>
      <AppText variant="caption" color="quietText">
        {label}
      </AppText>
      <AppText>{value}</AppText>
    </View>
  );
}

interface ConflictDialogProps {
  serverDraft: TrailDraft;
  onClose(): void;
}

export function ConflictDialog({ serverDraft, onClose }: ConflictDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { trailId, content } = useDraft();
  const differences = listDifferingFields(content, serverDraft).map(field =>
    t(`organise.sync.fields.${field}`),
  );

  function describeVersion({ name, stops }: DraftContent | TrailDraft): string {
    return t('organise.sync.versionSummary', {
      name: formatTrailName(name),
      stops: t('common.stopCount', { count: stops.length }),
    });
  }

  function createAction(label: string, choice: ConflictChoice): ButtonProps {
    return {
      label,
      variant: 'secondary',
      icon: choice === 'local' ? 'cellphone' : 'cloud-download-outline',
      onPress() {
        onClose();
        dispatch(conflictResolved({ trailId, choice }));
      },
    };
  }

  return (
    <Dialog
      title={t('organise.sync.conflictTitle')}
      message={t('organise.sync.conflictMessage')}
      actions={[
        createAction(t('organise.sync.keepLocal'), 'local'),
        createAction(t('organise.sync.keepServer'), 'server'),
      ]}
      dismissLabel={t('organise.sync.decideLater')}
      onDismiss={onClose}
    >
      <Fact label={t('organise.sync.localVersion')} value={describeVersion(content)} />
      <Fact
        label={t('organise.sync.serverVersion', { date: formatDate(serverDraft.updatedAt) })}
        value={describeVersion(serverDraft)}
      />
      {differences.length > 0 && (
        <Fact label={t('organise.sync.differences')} value={differences.join(', ')} />
      )}
    </Dialog>
  );
}
