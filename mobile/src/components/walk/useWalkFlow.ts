import type { Walk } from '@glimmerlane/core/model/walk';
import { t } from 'i18next';
import { useEffect } from 'react';
import { useStackNavigation } from '../../navigation/stack';
import { useWalkController } from '../../state/hooks';
import { showToast } from '../kit/showToast';
import { useIsScreenVisible } from '../kit/useIsScreenVisible';

/** Moves from Walk to each queued Stop Arrived page, and then to Finish. */
export function useWalkFlow({ id: walkId, state, unseenStopIds }: Walk): void {
  const navigation = useStackNavigation();
  const { pauseWalk } = useWalkController();
  const isVisible = useIsScreenVisible();
  const unseenStopId: string | undefined = unseenStopIds[0];

  useEffect(() => {
    // In a pocket the pages wait, so that the star burst plays when someone can see it.
    if (!isVisible) return;
    if (unseenStopId) navigation.navigate('StopArrived', { walkId, stopId: unseenStopId });
    else if (state === 'finished') navigation.replace('Finish', { walkId });
  }, [isVisible, navigation, state, unseenStopId, walkId]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (state === 'active' && event.data.action.type === 'GO_BACK') {
          // An accidental edge swipe on Android must not silence the guide.
          event.preventDefault();
          showToast(t('walk.backHint'), 'neutral');
        } else {
          // Location is never tracked from the screens below Walk.
          pauseWalk();
        }
      }),
    [navigation, pauseWalk, state],
  );
}
