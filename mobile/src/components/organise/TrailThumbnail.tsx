import type { LngLat } from '@glimmerlane/core/model/geometry';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/theme';
import { Icon } from '../kit/Icon';
import { layout } from '../kit/layout';
import { RouteOutline } from '../trail/RouteOutline';

const SIZE = 64;

interface TrailThumbnailProps {
  /** Empty for a trail without a route. */
  coordinates: LngLat[];
}

export function TrailThumbnail({ coordinates }: TrailThumbnailProps): ReactElement {
  if (coordinates.length > 0) return <RouteOutline coordinates={coordinates} size={SIZE} />;
  return (
    <View style={[layout.centered, styles.emptyThumbnail]}>
      <Icon name="map-marker-path" size={28} color="outline" />
    </View>
  );
}

const styles = StyleSheet.create({
  emptyThumbnail: {
    width: SIZE,
    height: SIZE,
    backgroundColor: colors.night,
    borderRadius: radii.field,
  },
});
