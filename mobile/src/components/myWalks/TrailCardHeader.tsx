import type { LngLat } from '@glimmerlane/core/model/geometry';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../kit/AppText';
import { layout } from '../kit/layout';
import { Row } from '../kit/Row';
import { RouteOutline } from '../trail/RouteOutline';

interface TrailCardHeaderProps {
  name: string;
  subtitle: string;
  routeOutline: LngLat[] | undefined;
}

export function TrailCardHeader({
  name,
  subtitle,
  routeOutline,
}: TrailCardHeaderProps): ReactElement {
  return (
    <Row>
      {routeOutline && <RouteOutline coordinates={routeOutline} size={64} />}
      <View style={layout.fill}>
        <AppText variant="heading" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="caption" color="quietText">
          {subtitle}
        </AppText>
      </View>
    </Row>
  );
}
