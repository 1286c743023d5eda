import type { Photo, ReviewInput } from '@glimmerlane/core/model/photo';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReviewPhotoMutation } from '../../../state/queries/photoQueries';
import { spacing } from '../../../theme/theme';
import { Button } from '../../kit/Button';
import { layout } from '../../kit/layout';
import { Row } from '../../kit/Row';
import { showErrorToast } from '../../kit/showToast';
import { ServerImage } from '../ServerImage';
import { ReasonField } from './ReasonField';

interface PendingPhotoProps {
  photo: Photo;
}

export function PendingPhoto({ photo }: PendingPhotoProps): ReactElement {
  const { t } = useTranslation();
  const [reviewPhoto, { isLoading, originalArgs }] = useReviewPhotoMutation();
  const [reason, setReason] = useState('');
  const [isImageLoaded, setIsImageLoaded] = useState(false);
  const handleImageLoad = useCallback(() => setIsImageLoaded(true), []);

  function sendReview(input: ReviewInput): void {
    reviewPhoto({ photo, ...input })
      .unwrap()
      .catch(showErrorToast);
  }

  return (
    <>
      <ScrollView style={layout.fill} contentContainerStyle={styles.picture}>
        <ServerImage
          path={photo.imageUrl}
          isPrivate
          accessibilityLabel={t('photo.review.photoLabel')}
          onLoad={handleImageLoad}
        />
      </ScrollView>
      <View style={styles.form}>
        <ReasonField value={reason} onChangeText={setReason} />
        <Row gap="sm" isWrapping>
          <Button
            variant="secondary"
            icon="close"
            label={t('photo.review.reject')}
            isDisabled={isLoading}
            isLoading={isLoading && originalArgs?.decision === 'reject'}
            onPress={() => sendReview({ decision: 'reject', reason: reason.trim() || null })}
            style={styles.decision}
          />
          <Button
            icon="check"
            label={t('photo.review.approve')}
            // A double tap must not publish the next photo before it has been seen.
            isDisabled={isLoading || !isImageLoaded}
            isLoading={isLoading && originalArgs?.decision === 'approve'}
            onPress={() => sendReview({ decision: 'approve' })}
            style={styles.decision}
          />
        </Row>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // With large text the picture scrolls, rather than becoming too small to judge.
  picture: { flexGrow: 1, minHeight: 260 },
  form: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  decision: { flexGrow: 1 },
});
