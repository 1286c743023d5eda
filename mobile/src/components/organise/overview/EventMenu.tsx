import type { TrailDraft } from '@glimmerlane/core/model/draft';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/stack';
import { selectOwnedTrail } from '../../../state/drafts/trailListSelectors';
import { useAppSelector } from '../../../state/hooks';
import { Card } from '../../kit/Card';
import { Section } from '../../kit/Section';
import { MenuRow } from '../MenuRow';

interface EventMenuProps {
  serverDraft: TrailDraft;
}

/** What an organiser does with a trail that has been published. */
export function EventMenu({ serverDraft }: EventMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const trailId = serverDraft.id;
  const ownedTrail = useAppSelector(state => selectOwnedTrail(state, trailId));
  const pendingPhotoCount = ownedTrail?.pendingPhotoCount ?? 0;
  const { votingState } = ownedTrail ?? serverDraft;
  return (
    <Section title={t('organise.overview.run')}>
      <Card>
        <MenuRow
          icon="image-multiple-outline"
          title={t('organise.overview.photos')}
          subtitle={
            pendingPhotoCount > 0
              ? t('organise.list.pendingPhotos', { count: pendingPhotoCount })
              : t('organise.overview.noPendingPhotos')
          }
          isHighlighted={pendingPhotoCount > 0}
          onPress={() => navigation.navigate('PhotoReview', { trailId })}
        />
        <MenuRow
          icon="vote-outline"
          title={t('organise.voting.title')}
          subtitle={t(`organise.voting.states.${votingState}`)}
          onPress={() => navigation.navigate('VotingControl', { trailId })}
        />
        <MenuRow
          icon="gift-outline"
          title={t('organise.redeem.title')}
          subtitle={t('organise.overview.redeemHint')}
          onPress={() => navigation.navigate('Redeem', { trailId })}
        />
        <MenuRow
          icon="qrcode"
          title={t('organise.poster.title')}
          subtitle={t('organise.overview.posterHint')}
          onPress={() => navigation.navigate('Poster', { trailId })}
        />
        {serverDraft.status === 'published' && (
          <MenuRow
            icon="eye-outline"
            title={t('organise.overview.view')}
            onPress={() => navigation.navigate('TrailDetail', { trailId })}
          />
        )}
      </Card>
    </Section>
  );
}
