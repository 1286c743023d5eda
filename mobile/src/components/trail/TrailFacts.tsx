import { estimateWalkDurationMs } from '@glimmerlane/core/rules/walkDuration';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDistance, formatDuration, formatKilometres } from '../../text/format';
import { spacing } from '../../theme/theme';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Row } from '../kit/Row';
import { Tag } from '../kit/Tag';
import type { TrailContent } from './useTrailDetail';

interface TrailFactsProps {
  trail: TrailContent;
}

/** `formatDistance` would round less than this to 0 m. */
const MIN_SHOWN_DISTANCE_M = 5;

export function TrailStatistics({ trail }: TrailFactsProps): ReactElement {
  const { t } = useTranslation();
  const durationMs = estimateWalkDurationMs(trail.lengthM, trail.stopCount);
  const statistics = [
    { label: t('trail.distance'), value: formatKilometres(trail.lengthM) },
    { label: t('trail.familyPace'), value: formatDuration(durationMs) },
    { label: t('trail.stops'), value: String(trail.stopCount) },
  ];
  return (
    <Card style={styles.statistics}>
      {statistics.map(({ label, value }) => (
        <View key={label} accessible style={styles.statistic}>
          <AppText variant="heading">{value}</AppText>
          <AppText variant="caption" color="quietText">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

/** What the trail offers, then what a parent with a pushchair needs to know. */
export function TrailTags({ trail }: TrailFactsProps): ReactElement {
  const { t } = useTranslation();
  const { busyRoadM, stepFlightCount } = trail.routeStatistics;
  const photoPointCount = trail.stops.filter(stop => stop.isPhotoPoint).length;
  const busyDistance = formatDistance(Math.max(MIN_SHOWN_DISTANCE_M, busyRoadM));
  return (
    <Row gap="sm" isWrapping>
      {trail.hasStory && <Tag icon="book-open-page-variant" label={t('trail.story')} />}
      {trail.wordLength > 0 && (
        <Tag icon="auto-fix" label={t('trail.wordLength', { count: trail.wordLength })} />
      )}
      {photoPointCount > 0 && (
        <Tag icon="camera" label={t('trail.photoPointCount', { count: photoPointCount })} />
      )}
      {stepFlightCount > 0 ? (
        <Tag
          tone="warning"
          icon="stairs"
          label={t('trail.stepFlightCount', { count: stepFlightCount })}
        />
      ) : (
        <Tag tone="success" icon="baby-carriage" label={t('trail.noSteps')} />
      )}
      {busyRoadM > 0 || trail.busyZones.length > 0 ? (
        <Tag
          tone="warning"
          icon="car"
          label={t('trail.busyRoadDistance', { distance: busyDistance })}
        />
      ) : (
        <Tag tone="success" icon="pine-tree" label={t('trail.noBusyRoads')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.md },
  statistic: { flexGrow: 1, alignItems: 'center' },
});
