import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../theme/theme';
import { Icon } from '../../kit/Icon';
import { layout } from '../../kit/layout';
import { Touchable } from '../../kit/Touchable';

interface ShutterButtonProps {
  isDisabled: boolean;
  isCountingDown: boolean;
  isCapturing: boolean;
  onPress(): void;
}

export function ShutterButton({
  isDisabled,
  isCountingDown,
  isCapturing,
  onPress,
}: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(isCountingDown ? 'photo.camera.cancelTimer' : 'photo.camera.shutter')}
      aria-busy={isCapturing}
      disabled={isDisabled || isCapturing}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={[layout.centered, styles.disc]}>
        {isCapturing && <ActivityIndicator aria-hidden color={colors.night} />}
        {isCountingDown && <Icon name="stop" size={36} color="night" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 84,
    height: 84,
    padding: 4,
    borderColor: colors.text,
    borderRadius: radii.pill,
    borderWidth: 4,
  },
  disc: { flex: 1, backgroundColor: colors.gold, borderRadius: radii.pill },
});
