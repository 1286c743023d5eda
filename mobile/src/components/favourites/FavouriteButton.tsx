import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectFavourite } from '../../state/favourites/favouritesSlice';
import { toggleFavourite } from '../../state/favourites/favouriteThunks';
import type { FavouriteStop } from '../../state/favourites/favouriteThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import type { TargetSize } from '../../theme/theme';
import { IconButton } from '../kit/IconButton';

interface FavouriteButtonProps {
  stop: FavouriteStop;
  size?: TargetSize;
}

export function FavouriteButton({ stop, size }: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFavourite = useAppSelector(
    state => selectFavourite(state, stop.trailId, stop.stopId)?.isFavourite,
  );
  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'berryText' : 'text'}
      size={size}
      accessibilityLabel={t(isFavourite ? 'favourites.remove' : 'favourites.add', {
        name: stop.stopName,
      })}
      onPress={() => dispatch(toggleFavourite(stop))}
    />
  );
}
