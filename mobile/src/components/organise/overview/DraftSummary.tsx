import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isPublishedVersion } from '../../../state/drafts/draftSelectors';
import { spacing } from '../../../theme/theme';
import { Card } from '../../kit/Card';
import { Row } from '../../kit/Row';
import { useDraft } from '../draftContext';
import { SaveStatusLine } from '../SaveStatusLine';
import { TrailStatusTags } from '../TrailStatusTags';
import { TrailThumbnail } from '../TrailThumbnail';

export function DraftSummary(): ReactElement {
  const draft = useDraft();
  return (
    <Card>
      <Row>
        <TrailThumbnail coordinates={draft.serverDraft?.routeGeometry?.coordinates ?? []} />
        <View style={styles.statuses}>
          <Row gap="sm" isWrapping>
            <TrailStatusTags
              status={draft.serverDraft?.status ?? 'draft'}
              hasUnpublishedChanges={!isPublishedVersion(draft)}
            />
          </Row>
          <SaveStatusLine />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  statuses: { flex: 1, gap: spacing.sm },
});
