import type { Walk } from '@glimmerlane/core/model/walk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDistance, formatDuration } from '../../text/format';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import type { IconName } from '../kit/Icon';
import { layout } from '../kit/layout';

interface StatisticProps {
  icon: IconName;
  value: string;
  label: string;
}

function Statistic({ icon, value, label }: StatisticProps): ReactElement {
  return (
    <View accessible style={layout.centered}>
      <Icon name={icon} color="gold" />
      <AppText variant="heading">{value}</AppText>
      <AppText variant="caption" color="quietText">
        {label}
      </AppText>
    </View>
  );
}

export function WalkSummary({ walk }: { walk: Walk }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Statistic icon="star" value={String(walk.visitedStopIds.length)} label={t('finish.stops')} />
      <Statistic
        icon="shoe-print"
        value={formatDistance(walk.distanceM)}
        label={t('finish.distance')}
      />
      <Statistic icon="clock" value={formatDuration(walk.activeMs)} label={t('finish.time')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
