import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TrailListEntry } from '../../state/drafts/trailListSelectors';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { layout } from '../kit/layout';
import { Row } from '../kit/Row';
import { Tag } from '../kit/Tag';
import { Touchable } from '../kit/Touchable';
import { formatTrailName, formatTrailSize } from './formatTrail';
import { TrailStatusTags } from './TrailStatusTags';
import { TrailThumbnail } from './TrailThumbnail';

interface OwnedTrailCardProps {
  trail: TrailListEntry;
  onPress(): void;
}

export function OwnedTrailCard({ trail, onPress }: OwnedTrailCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress}>
      <Card>
        <Row>
          <TrailThumbnail coordinates={trail.routeOutline} />
          <View style={layout.fill}>
            <AppText variant="label" numberOfLines={3}>
              {formatTrailName(trail.name)}
            </AppText>
            <AppText variant="caption" color="quietText">
              {formatTrailSize(trail.stopCount, trail.lengthM)}
            </AppText>
          </View>
          <Icon name="chevron-right" color="quietText" />
        </Row>
        <Row gap="sm" isWrapping>
          <TrailStatusTags
            status={trail.status}
            hasUnpublishedChanges={trail.hasUnpublishedChanges}
          />
          {trail.hasUnsavedChanges && (
            <Tag icon="cloud-upload-outline" label={t('organise.list.unsent')} />
          )}
          {trail.votingState === 'open' && (
            <Tag icon="vote-outline" label={t('organise.list.votingOpen')} />
          )}
          {trail.pendingPhotoCount > 0 && (
            <Tag
              icon="image-multiple-outline"
              tone="warning"
              label={t('organise.list.pendingPhotos', { count: trail.pendingPhotoCount })}
            />
          )}
        </Row>
      </Card>
    </Touchable>
  );
}
