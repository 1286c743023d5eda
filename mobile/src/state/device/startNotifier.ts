import { t } from 'i18next';
import { showToast } from '../../components/kit/showToast';
import { serverApi } from '../queries/serverApi';
import type { StoreContext } from '../store';
import { notifierMessageReceived } from './notifierMessageReceived';

export async function startNotifier({ store, services }: StoreContext): Promise<void> {
  const { notifier } = services.device;
  if (!notifier) return;

  notifier.onMessage(message => {
    store.dispatch(notifierMessageReceived(message));
    if (message.type === 'votingOpened') {
      store.dispatch(
        serverApi.util.invalidateTags([{ type: 'Trail', id: message.trailId }, 'TrailList']),
      );
      showToast(t('favourites.votingOpened'));
    }
  });
  await notifier.register();
}
