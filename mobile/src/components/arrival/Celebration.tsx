import type { Guide } from '@glimmerlane/core/model/guide';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii } from '../../theme/theme';
import { GuidePortrait } from '../guide/GuidePortrait';
import { AppText } from '../kit/AppText';
import { layout } from '../kit/layout';
import { PageTitle } from '../kit/PageTitle';
import { StarBurst } from './StarBurst';
import { StarHalo } from './StarHalo';

interface CelebrationProps {
  guide: Guide;
  overline: string;
  title: string;
  hasBurst: boolean;
}

const PORTRAIT_HEIGHT_FRACTION = 0.135;

/** The cheering guide among stars, above a title. */
export function Celebration({ guide, overline, title, hasBurst }: CelebrationProps): ReactElement {
  const portraitSize = Math.round(useWindowDimensions().height * PORTRAIT_HEIGHT_FRACTION);
  return (
    <View style={styles.celebration}>
      <View style={[layout.centered, styles.celebration, { height: portraitSize * 1.4 }]}>
        <StarHalo />
        {hasBurst && <StarBurst />}
        <View style={styles.ring}>
          <GuidePortrait guide={guide} size={portraitSize} mood="cheering" />
        </View>
      </View>
      <AppText variant="label" color="gold" isCentered>
        {overline}
      </AppText>
      <PageTitle title={title} isCentered />
    </View>
  );
}

const styles = StyleSheet.create({
  // The burst falls in front of the content below.
  celebration: { zIndex: 1 },
  ring: { borderColor: colors.gold, borderRadius: radii.pill, borderWidth: 3 },
});
