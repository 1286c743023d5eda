import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequireSignIn } from '../../navigation/useRequireSignIn';
import type { FavouriteStop } from '../../state/favourites/favouriteThunks';
import { useCastVoteMutation } from '../../state/queries/voteQueries';
import { Button } from '../kit/Button';
import { showErrorToast, showToast } from '../kit/showToast';

interface VoteButtonProps {
  stop: FavouriteStop;
  isDisabled: boolean;
}

export function VoteButton({
  stop: { trailId, stopId, stopName: name },
  isDisabled,
}: VoteButtonProps): ReactElement {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const [castVote, { isLoading }] = useCastVoteMutation();

  async function submitVote(): Promise<void> {
    const { error } = await castVote({ trailId, stopId });
    if (error) showErrorToast(error);
    else showToast(t('favourites.voteSaved', { name }));
  }

  return (
    <Button
      label={t('favourites.vote')}
      accessibilityLabel={t('favourites.voteFor', { name })}
      isDisabled={isDisabled}
      isLoading={isLoading}
      onPress={() => requireSignIn(submitVote)}
    />
  );
}
