import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme/theme';
import { AppText } from '../../kit/AppText';
import { layout } from '../../kit/layout';

interface CountdownOverlayProps {
  remainingSeconds: number;
}

/** Large enough to read from where the family stands, and above their faces. */
export function CountdownOverlay({ remainingSeconds }: CountdownOverlayProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(String(remainingSeconds));
  }, [remainingSeconds]);

  return (
    <View style={[layout.inertOverlay, styles.overlay]}>
      <View role="timer" style={[layout.centered, styles.disc]}>
        <AppText variant="title" color="gold" allowFontScaling={false} style={styles.number}>
          {remainingSeconds}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', paddingTop: spacing.xl },
  disc: { width: 136, height: 136, backgroundColor: colors.scrim, borderRadius: radii.pill },
  number: { fontSize: 88, lineHeight: 110 },
});
