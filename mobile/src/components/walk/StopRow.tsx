import type { PackStop } from '@glimmerlane/core/model/stop';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../navigation/stack';
import { useWalkController } from '../../state/hooks';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { IconButton } from '../kit/IconButton';
import { layout } from '../kit/layout';
import { ListRow } from '../kit/ListRow';
import { Row } from '../kit/Row';
import { StopNumber } from './StopNumber';

interface StopRowProps {
  walkId: string;
  stop: PackStop;
  isVisited: boolean;
  isTarget: boolean;
  /** Absent while the guide cannot lead, as in manual mode. */
  onLead?(stopId: string): void;
}

export const StopRow = memo(function StopRow({
  walkId,
  stop,
  isVisited,
  isTarget,
  onLead,
}: StopRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { tickStop } = useWalkController();
  const { id: stopId, name, order } = stop;

  if (isVisited) {
    return (
      <ListRow
        aria-label={t('walk.tickedStop', { name })}
        title={name}
        subtitle={t('walk.tickedSubtitle')}
        leading={<StopNumber order={order} status="visited" />}
        trailing={
          <View style={styles.actions}>
            <Icon name="check-circle" size={32} color="holly" />
            <Icon name="chevron-right" color="quietText" />
          </View>
        }
        onPress={() => navigation.navigate('StopArrived', { walkId, stopId })}
      />
    );
  }

  return (
    <Row>
      <StopNumber order={order} status={isTarget ? 'target' : 'unvisited'} />
      <View style={layout.fill}>
        <AppText variant="label">{name}</AppText>
        {stop.isPhotoPoint && (
          <AppText variant="caption" color="quietText">
            {t('walk.photoPoint')}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>
        {onLead && !isTarget && (
          <IconButton
            icon="directions"
            variant="plain"
            color="quietText"
            size="large"
            accessibilityLabel={t('walk.leadToStop', { name })}
            onPress={() => onLead(stopId)}
          />
        )}
        <IconButton
          icon="checkbox-blank-circle-outline"
          size="large"
          accessibilityLabel={t('walk.tickStop', { name })}
          onPress={() => tickStop(walkId, stopId)}
        />
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
});
