import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/theme';
import { Icon } from './Icon';
import { layout } from './layout';
import { ListRow } from './ListRow';
import type { ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'isDisabled'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, because the platform's own is too small for gloves. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const indicator = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[layout.centered, styles.thumb, isOn && styles.thumbOn]}>
        {isOn && <Icon name="check-bold" size={14} color="holly" />}
      </View>
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      trailing={indicator}
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 54,
    padding: 3,
    backgroundColor: colors.night,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.holly, borderColor: colors.holly },
  thumb: { width: 24, height: 24, backgroundColor: colors.quietText, borderRadius: radii.pill },
  thumbOn: { backgroundColor: colors.night },
});
