import { formatTrailId, formatTrailLink } from '@glimmerlane/core/rules/trailCode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors, radii, spacing } from '../../theme/theme';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { layout } from '../kit/layout';

const MAX_CODE_SIZE = 240;
const CODE_HEIGHT_FRACTION = 0.28;

interface TrailCodeCardProps {
  trailId: string;
  trailName: string;
}

/** The poster's code, large enough for another phone to scan from the screen. */
export function TrailCodeCard({ trailId, trailName }: TrailCodeCardProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <Card style={layout.centered}>
      <AppText variant="heading" isCentered>
        {trailName}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={t('organise.poster.codeImage', { name: trailName })}
        style={styles.quietZone}
      >
        <QRCode
          value={formatTrailLink(trailId)}
          size={Math.min(MAX_CODE_SIZE, Math.round(height * CODE_HEIGHT_FRACTION))}
          color={colors.night}
          backgroundColor={colors.white}
        />
      </View>
      <View>
        <AppText variant="caption" color="quietText" isCentered>
          {t('organise.poster.typedCode')}
        </AppText>
        <AppText selectable variant="title" color="gold" isCentered>
          {formatTrailId(trailId)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  quietZone: { padding: spacing.xl, backgroundColor: colors.white, borderRadius: radii.card },
});
