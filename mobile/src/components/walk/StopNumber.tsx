import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/theme';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { layout } from '../kit/layout';

interface StopNumberProps {
  order: number;
  status: 'visited' | 'target' | 'unvisited';
}

/** Matches the stop's marker on the map. */
export function StopNumber({ order, status }: StopNumberProps): ReactElement {
  return (
    <View style={[layout.centered, styles.disc, styles[status]]}>
      {status === 'visited' ? (
        <Icon name="star" color="night" />
      ) : (
        <AppText variant="label" color="white" maxFontSizeMultiplier={1.1}>
          {order}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 42, height: 42, borderRadius: radii.pill, borderWidth: 2 },
  visited: { backgroundColor: colors.gold, borderColor: colors.gold },
  target: { backgroundColor: colors.berry, borderColor: colors.white },
  unvisited: { backgroundColor: colors.night, borderColor: colors.outline },
});
