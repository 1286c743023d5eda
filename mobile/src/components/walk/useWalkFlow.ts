import type { Walk } from '@glimmerlane/core/model/walk';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStackNavigation } from '../../navigation/stack';
import { selectIsForeground } from '../../state/device/deviceSlice';
import { useAppSelector, useWalkController } from '../../state/hooks';

/** Moves from Walk to each queued Stop Arrived page, and then to Finish. */
export function useWalkFlow({ id: walkId, state, unseenStopIds }: Walk): void {
  const navigation = useStackNavigation();
  const { pauseWalk } = useWalkController();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const unseenStopId: string | undefined = unseenStopIds[0];

  useEffect(() => {
    // In a pocket the pages wait, so that the star burst plays when someone can see it.
    if (!isFocused || !isForeground) return;
    if (unseenStopId) navigation.navigate('StopArrived', { walkId, stopId: unseenStopId });
    else if (state === 'finished') navigation.replace('Finish', { walkId });
  }, [isFocused, isForeground, navigation, state, unseenStopId, walkId]);

  // Location is never tracked from the screens below Walk.
  useEffect(
    () => navigation.addListener('beforeRemove', () => pauseWalk()),
    [navigation, pauseWalk],
  );
}
