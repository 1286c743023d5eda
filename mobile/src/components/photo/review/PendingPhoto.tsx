import type { Photo } from '@glimmerlane/core/model/photo';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReviewPhotoMutation } from '../../../state/queries/photoQueries';
import { spacing } from '../../../theme/theme';
import { Button } from '../../kit/Button';
import { layout } from '../../kit/layout';
import { Row } from '../../kit/Row';
import { showErrorToast } from '../../kit/showToast';
import { ServerImage } from '../ServerImage';
import { RejectDialog } from './RejectDialog';

interface PendingPhotoProps {
  photo: Photo;
}

export function PendingPhoto({ photo }: PendingPhotoProps): ReactElement {
  const { t } = useTranslation();
  const [reviewPhoto, { isLoading }] = useReviewPhotoMutation();
  const [isRejecting, setIsRejecting] = useState(false);
  const [isImageLoaded, setIsImageLoaded] = useState(false);
  const handleImageLoad = useCallback(() => setIsImageLoaded(true), []);

  function approvePhoto(): void {
    reviewPhoto({ photo, decision: 'approve' }).unwrap().catch(showErrorToast);
  }

  function closeDialog(): void {
    setIsRejecting(false);
  }

  return (
    <>
      <View style={layout.fill}>
        <ServerImage
          path={photo.imageUrl}
          isPrivate
          accessibilityLabel={t('photo.review.photoLabel')}
          onLoad={handleImageLoad}
        />
      </View>
      <Row gap="sm" isWrapping style={styles.decisions}>
        <Button
          variant="secondary"
          label={t('photo.review.reject')}
          isDisabled={isLoading}
          onPress={() => setIsRejecting(true)}
          style={styles.decision}
        />
        <Button
          icon="check"
          label={t('photo.review.approve')}
          // A double tap must not publish the next photo before it has been seen.
          isDisabled={!isImageLoaded}
          isLoading={isLoading}
          onPress={approvePhoto}
          style={styles.decision}
        />
      </Row>
      {isRejecting && (
        <RejectDialog photo={photo} onRejected={closeDialog} onDismiss={closeDialog} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  decisions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  decision: { flexGrow: 1 },
});
