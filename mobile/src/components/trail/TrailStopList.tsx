import type { PublicStop } from '@glimmerlane/core/model/stop';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { bulbColors, colors, radii, spacing } from '../../theme/theme';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { layout } from '../kit/layout';
import { Row } from '../kit/Row';
import { Section } from '../kit/Section';

interface TrailStopListProps {
  stops: PublicStop[];
}

const MAX_UNFOLDED_COUNT = 15;
const FOLDED_COUNT = 10;
const BULB_SIZE = 32;

/** The stops as bulbs on one wire. What to look for at each stays a surprise. */
export function TrailStopList({ stops }: TrailStopListProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isFolded = !isExpanded && stops.length > MAX_UNFOLDED_COUNT;
  const shownStops = isFolded ? stops.slice(0, FOLDED_COUNT) : stops;

  return (
    <Section title={t('trail.stopList')}>
      <View role="list">
        {shownStops.map((stop, index) => {
          const color = bulbColors[index % bulbColors.length];
          return (
            <Row key={stop.id} role="listitem">
              <View style={styles.strand}>
                <View style={[layout.fill, index > 0 && styles.wire]} />
                <View
                  style={[
                    styles.bulb,
                    { backgroundColor: color, boxShadow: `0 0 12px ${color}66` },
                  ]}
                >
                  <AppText
                    variant="label"
                    color="night"
                    maxFontSizeMultiplier={1.2}
                    style={styles.number}
                  >
                    {stop.order}
                  </AppText>
                </View>
                <View style={[layout.fill, index < stops.length - 1 && styles.wire]} />
              </View>
              <AppText style={styles.name}>{stop.name}</AppText>
              {stop.isPhotoPoint && (
                <View accessible role="img" aria-label={t('trail.photoPoint')}>
                  <Icon name="camera" size={20} color="sky" />
                </View>
              )}
            </Row>
          );
        })}
      </View>
      {isFolded && (
        <Button
          variant="secondary"
          label={t('trail.showAllStops', { count: stops.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  strand: { alignSelf: 'stretch', alignItems: 'center' },
  wire: { width: 2, backgroundColor: colors.wire },
  bulb: {
    width: BULB_SIZE,
    height: BULB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  number: { fontSize: 14 },
  name: { flexShrink: 1, paddingVertical: spacing.md },
});
