import { findClaimRefusal } from '@glimmerlane/core/rules/claiming';
import type { ClaimRefusal } from '@glimmerlane/core/rules/claiming';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/stack';
import type { WalkProps } from '../../navigation/withWalk';
import { claimChanged, selectClaim } from '../../state/claims/claimsSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { AppText } from '../kit/AppText';
import { Button } from '../kit/Button';
import { TextField } from '../kit/TextField';
import { TitledCard } from '../kit/TitledCard';

/** The treat's instructions and the guess that claims it. The guess is checked on the phone first. */
export function TreatClaimCard({ walk, pack }: WalkProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const claim = useAppSelector(state => selectClaim(state, walk.id));
  const [guess, setGuess] = useState('');
  const [refusal, setRefusal] = useState<ClaimRefusal | null>(null);
  if (!pack.treatText) return null;

  const isClaimed = claim !== undefined && claim.status !== 'refused';
  const serverRefusal = claim?.status === 'refused' ? claim.message : undefined;

  function openTreat(): void {
    navigation.navigate('Treat', { walkId: walk.id });
  }

  function claimTreat(): void {
    const { trailId, packVersion, guide, visitedStopIds } = walk;
    const input = { trailId, packVersion, guide, visitedStopIds, guess };
    const foundRefusal = findClaimRefusal(pack, input);
    setRefusal(foundRefusal);
    if (foundRefusal !== null) return;
    dispatch(claimChanged({ walkId: walk.id, claim: { status: 'queued', input } }));
    openTreat();
  }

  return (
    <TitledCard icon="gift" title={t('finish.treatTitle')}>
      <AppText>{pack.treatText}</AppText>
      {isClaimed && <Button label={t('finish.showTreat')} onPress={openTreat} />}
      {!isClaimed && pack.magicWord !== null && (
        <>
          <TextField
            label={t('finish.guess')}
            value={guess}
            errorMessage={refusal === null ? serverRefusal : t(`finish.refusal.${refusal}`)}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
            onChangeText={setGuess}
            onSubmitEditing={claimTreat}
          />
          <Button label={t('finish.claim')} onPress={claimTreat} />
        </>
      )}
    </TitledCard>
  );
}
