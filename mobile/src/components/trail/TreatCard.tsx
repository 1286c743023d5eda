import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, targetSizes } from '../../theme/theme';
import { AppText } from '../kit/AppText';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { layout } from '../kit/layout';

interface TreatCardProps {
  treatText: string;
}

export function TreatCard({ treatText }: TreatCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={[styles.badge, layout.centered]}>
        <Icon name="gift" size={26} color="paper" />
      </View>
      <View style={layout.fill}>
        <AppText role="heading" variant="label" color="gold">
          {t('trail.treat')}
        </AppText>
        <AppText>{treatText}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  badge: {
    width: targetSizes.regular,
    height: targetSizes.regular,
    backgroundColor: colors.berry,
    borderRadius: radii.pill,
  },
});
