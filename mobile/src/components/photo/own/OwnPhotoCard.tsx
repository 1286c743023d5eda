import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../../navigation/stack';
import { isEditable } from '../../../state/photos/ownPhoto';
import type { OwnPhoto } from '../../../state/photos/ownPhoto';
import { formatDate } from '../../../text/format';
import { spacing } from '../../../theme/theme';
import { AppText } from '../../kit/AppText';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { layout } from '../../kit/layout';
import { Row } from '../../kit/Row';
import { DeletePhotoButton } from './DeletePhotoButton';
import { getPhotoTitle } from './getPhotoTitle';
import { OwnPhotoThumbnail } from './OwnPhotoThumbnail';
import { PhotoStatus } from './PhotoStatus';

interface OwnPhotoCardProps {
  photo: OwnPhoto;
}

export const OwnPhotoCard = memo(function OwnPhotoCard({ photo }: OwnPhotoCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const title = getPhotoTitle(photo);
  const action = isEditable(photo) ? 'edit' : 'view';
  return (
    <Card>
      <Row style={styles.summary}>
        <OwnPhotoThumbnail photo={photo} />
        <View style={styles.details}>
          <View>
            <AppText variant="label" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="caption" color="quietText">
              {formatDate(photo.createdAtMs)}
            </AppText>
          </View>
          <PhotoStatus photo={photo} />
        </View>
      </Row>
      <Row gap="sm">
        <Button
          variant="secondary"
          icon={action === 'edit' ? 'creation' : 'image-outline'}
          label={t(`photo.own.${action}`)}
          accessibilityLabel={t(`photo.own.${action}Label`, { title })}
          onPress={() => navigation.navigate('PhotoEditor', { photoId: photo.id })}
          style={layout.fill}
        />
        <DeletePhotoButton photo={photo} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start' },
  details: { flex: 1, gap: spacing.sm },
});
