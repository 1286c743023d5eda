import { getCollectedLetters } from '@glimmerlane/core/rules/magicWord';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Celebration } from '../components/arrival/Celebration';
import { AppText } from '../components/kit/AppText';
import { Banner } from '../components/kit/Banner';
import { Screen } from '../components/kit/Screen';
import { WordTiles } from '../components/word/WordTiles';
import type { WalkProps } from '../navigation/withWalk';
import { selectClaim } from '../state/claims/claimsSlice';
import { useAppSelector } from '../state/hooks';
import { colors, radii, spacing } from '../theme/theme';

/** Six of the widest characters still fit the ticket at this size. */
const CODE_SIZE_PER_WINDOW_WIDTH = 0.125;

function TreatTicket({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const fontSize = useWindowDimensions().width * CODE_SIZE_PER_WINDOW_WIDTH;
  return (
    <View
      accessible
      role="img"
      aria-label={t('finish.codeLabel', { characters: [...code].join(' ') })}
      style={styles.ticket}
    >
      <View style={styles.ticketBorder}>
        <AppText variant="label" color="night">
          {t('finish.code')}
        </AppText>
        <AppText
          color="night"
          allowFontScaling={false}
          style={[styles.code, { fontSize, lineHeight: fontSize * 1.3 }]}
        >
          {code}
        </AppText>
      </View>
    </View>
  );
}

/** The screen that the family holds up for the treat giver. */
export function TreatScreen({ walk, pack }: WalkProps): ReactElement {
  const { t } = useTranslation();
  const claim = useAppSelector(state => selectClaim(state, walk.id));
  return (
    <Screen title={t('finish.showTreat')}>
      <Celebration
        guide={walk.guide}
        overline={pack.name}
        title={t('finish.wordComplete')}
        hasBurst={false}
      />
      <WordTiles letters={getCollectedLetters(pack, walk.visitedStopIds)} />
      {claim?.status === 'claimed' && <TreatTicket code={claim.code} />}
      {claim?.status === 'queued' && (
        <Banner icon="cloud-clock-outline" message={t('finish.codePending')} />
      )}
      {claim?.status === 'refused' && <Banner tone="error" message={claim.message} />}
      <AppText color="quietText" isCentered>
        {pack.treatText}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  ticket: { padding: spacing.sm, backgroundColor: colors.paper, borderRadius: radii.card },
  ticketBorder: {
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderColor: colors.berry,
    borderRadius: radii.field,
    borderStyle: 'dashed',
    borderWidth: 2,
  },
  code: { fontWeight: '800', letterSpacing: 3 },
});
