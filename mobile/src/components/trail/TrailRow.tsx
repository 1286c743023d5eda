import type { TrailSummary } from '@glimmerlane/core/model/trail';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../navigation/stack';
import { useAppSelector } from '../../state/hooks';
import { selectNewestPack } from '../../state/packs/packsSlice';
import { formatKilometres } from '../../text/format';
import { spacing } from '../../theme/theme';
import { AppText } from '../kit/AppText';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Row';
import { Touchable } from '../kit/Touchable';
import { RouteOutline } from './RouteOutline';

interface TrailRowProps {
  trail: TrailSummary;
}

const FEATURES = [
  { name: 'story', icon: 'book-open-page-variant', color: 'gold' },
  { name: 'word', icon: 'auto-fix', color: 'gold' },
  { name: 'votingOpen', icon: 'vote', color: 'gold' },
  { name: 'votingClosed', icon: 'trophy', color: 'gold' },
  { name: 'downloaded', icon: 'download-circle', color: 'holly' },
] as const;

/** A trail in a list. It opens Trail Detail. */
export const TrailRow = memo(function TrailRow({ trail }: TrailRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const hasFeature = {
    story: trail.hasStory,
    word: trail.wordLength > 0,
    votingOpen: trail.votingState === 'open',
    votingClosed: trail.votingState === 'closed',
    downloaded: useAppSelector(state => selectNewestPack(state, trail.id) !== undefined),
  };
  const features = FEATURES.filter(({ name }) => hasFeature[name]);
  const sizes = [
    t('common.stopCount', { count: trail.stopCount }),
    formatKilometres(trail.lengthM),
  ];

  return (
    <Touchable
      aria-label={[trail.name, ...sizes, ...features.map(({ name }) => t(`trail.${name}`))].join(
        ', ',
      )}
      onPress={() => navigation.navigate('TrailDetail', { trailId: trail.id })}
      style={styles.row}
    >
      <RouteOutline coordinates={trail.routeOutline} size={68} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={3}>
          {trail.name}
        </AppText>
        <Row gap="sm" isWrapping>
          <AppText variant="caption" color="quietText">
            {sizes.join(' · ')}
          </AppText>
          <Row gap="sm">
            {features.map(({ name, icon, color }) => (
              <Icon key={name} name={icon} size={18} color={color} />
            ))}
          </Row>
        </Row>
      </View>
      <Icon name="chevron-right" color="quietText" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  text: { flex: 1, gap: spacing.xs },
});
