import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { selectIsForeground } from '../../state/device/deviceSlice';
import { useAppSelector, useServices } from '../../state/hooks';
import { colors, radii, spacing } from '../../theme/theme';
import { AppText } from '../kit/AppText';
import { IconButton } from '../kit/IconButton';
import { layout } from '../kit/layout';
import { Row } from '../kit/Row';

interface ViewfinderProps {
  onCode(text: string): void;
  onUnavailable(): void;
}

const CORNERS_PATH =
  'M14 30V22Q14 14 22 14H30M70 14H78Q86 14 86 22V30M86 70V78Q86 86 78 86H70M30 86H22Q14 86 14 78V70';

/** Reaches far past the view box, to fill a frame of any shape. */
const SURROUND_PATH =
  'M-900 -900H1000V1000H-900ZM14 22Q14 14 22 14H78Q86 14 86 22V78Q86 86 78 86H22Q14 86 14 78Z';

export function Viewfinder({ onCode, onUnavailable }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { CodeScanner } = useServices().device.camera;
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.frame}>
      <View style={layout.overlay}>
        <CodeScanner
          isActive={isFocused && isForeground}
          isTorchOn={isTorchOn}
          onCode={onCode}
          onUnavailable={onUnavailable}
        />
      </View>
      <View aria-hidden style={layout.fill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" style={layout.inertOverlay}>
          <Path d={SURROUND_PATH} fill={colors.night} fillOpacity={0.55} fillRule="evenodd" />
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.gold}
            strokeWidth={1.6}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Row style={styles.controls}>
        <AppText style={layout.fill}>{t('scan.instruction')}</AppText>
        <IconButton
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          size="large"
          variant={isTorchOn ? 'primary' : 'secondary'}
          accessibilityLabel={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    marginHorizontal: spacing.sm,
    marginBottom: spacing.md,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderRadius: radii.sheet,
  },
  controls: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.scrim,
  },
});
