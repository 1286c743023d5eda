import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectIsOnline } from '../../../state/device/deviceSlice';
import { useAppSelector } from '../../../state/hooks';
import type { OwnPhoto } from '../../../state/photos/ownPhoto';
import type { RootState } from '../../../state/rootReducer';
import { selectUserId } from '../../../state/session/sessionSlice';
import { spacing } from '../../../theme/theme';
import { AppText } from '../../kit/AppText';
import { Tag } from '../../kit/Tag';

interface PhotoStatusProps {
  photo: OwnPhoto;
}

function selectStatusDetail(
  state: RootState,
  { status, reason, ownerId }: OwnPhoto,
): string | null {
  switch (status) {
    case 'queued':
      if (ownerId === null || selectUserId(state) === null)
        return t('photo.status.waitingForSignIn');
      return selectIsOnline(state) && !state.photos.isUploadFailing
        ? t('photo.status.sending')
        : t('photo.status.waitingForSignal');
    case 'pending':
      return t('photo.status.pendingDetail');
    case 'approved':
      return t('photo.status.approvedDetail');
    case 'rejected':
      return reason
        ? t('photo.status.rejectedReason', { reason })
        : t('photo.status.rejectedDetail');
    case 'refused':
      return reason;
    default:
      return t('photo.status.draftDetail');
  }
}

function StatusTag({ photo }: PhotoStatusProps): ReactElement {
  switch (photo.status) {
    case 'queued':
    case 'pending':
      return <Tag label={t('photo.status.awaitingCheck')} icon="clock-outline" tone="warning" />;
    case 'approved':
      return <Tag label={t('photo.status.approved')} icon="check-circle" tone="success" />;
    case 'rejected':
      return <Tag label={t('photo.status.rejected')} icon="eye-off-outline" tone="error" />;
    case 'refused':
      return <Tag label={t('photo.status.refused')} icon="alert-circle" tone="error" />;
    default:
      return <Tag label={t('photo.status.draft')} icon="cellphone" />;
  }
}

export function PhotoStatus({ photo }: PhotoStatusProps): ReactElement {
  const detail = useAppSelector(state => selectStatusDetail(state, photo));
  return (
    <View aria-live="polite" style={styles.status}>
      <StatusTag photo={photo} />
      <AppText variant="caption" color="quietText">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xs },
});
