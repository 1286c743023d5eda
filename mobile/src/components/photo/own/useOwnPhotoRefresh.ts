import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { selectIsForeground, selectIsOnline } from '../../../state/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { refreshOwnPhotos } from '../../../state/photos/refreshOwnPhotos';
import { selectUserId } from '../../../state/session/sessionSlice';

/** Refreshes review states whenever the screen comes into view with signal. */
export function useOwnPhotoRefresh(): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const userId = useAppSelector(selectUserId);
  const canRefresh = useAppSelector(state => selectIsOnline(state) && selectIsForeground(state));
  useEffect(() => {
    if (isFocused && canRefresh && userId !== null) void dispatch(refreshOwnPhotos());
  }, [dispatch, isFocused, canRefresh, userId]);
}
