import { fitSize } from '@glimmerlane/core/photo/size';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../../navigation/stack';
import { useAppSelector } from '../../../state/hooks';
import type { OwnPhoto } from '../../../state/photos/ownPhoto';
import { selectUserId } from '../../../state/session/sessionSlice';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { layout } from '../../kit/layout';
import { Row } from '../../kit/Row';
import { Screen } from '../../kit/Screen';
import { MeasuredArea } from '../composition/MeasuredArea';
import { PhotoComposition } from '../composition/PhotoComposition';
import { usePhotoExport } from '../composition/usePhotoExport';
import { ServerImage } from '../ServerImage';
import { DeletePhotoButton } from './DeletePhotoButton';
import { getPhotoTitle } from './getPhotoTitle';
import { PhotoStatus } from './PhotoStatus';
import { useOwnPhotoRefresh } from './useOwnPhotoRefresh';

interface SubmittedPhotoProps {
  photo: OwnPhoto;
}

export function SubmittedPhoto({ photo }: SubmittedPhotoProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const { exporter, saveToPhone } = usePhotoExport();
  useOwnPhotoRefresh();

  const footer = (
    <Row gap="sm" isWrapping>
      {photo.origin === 'local' && (
        <Button
          variant="secondary"
          label={t('photo.saveToPhone')}
          isLoading={exporter !== null}
          onPress={() => void saveToPhone(photo)}
          style={styles.action}
        />
      )}
      <Button label={t('common.done')} onPress={navigation.goBack} style={styles.action} />
    </Row>
  );

  return (
    <View style={layout.fill}>
      {exporter}
      <Screen
        title={getPhotoTitle(photo)}
        headerAction={<DeletePhotoButton photo={photo} onDelete={navigation.goBack} />}
        footer={footer}
      >
        <View style={styles.picture}>
          {photo.origin === 'local' ? (
            <MeasuredArea>
              {area => (
                <View accessible role="img" aria-label={t('photo.own.screenTitle')}>
                  <PhotoComposition photo={photo} canvas={fitSize(photo, area)} />
                </View>
              )}
            </MeasuredArea>
          ) : (
            <ServerImage
              path={photo.imageUrl}
              isPrivate
              accessibilityLabel={t('photo.own.screenTitle')}
            />
          )}
        </View>
        <Card>
          <PhotoStatus photo={photo} />
          {photo.status === 'queued' && !isSignedIn && (
            <Button
              variant="secondary"
              icon="login"
              label={t('photo.own.signIn')}
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
        </Card>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  picture: { flex: 1, minHeight: 200 },
});
