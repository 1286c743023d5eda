import type { NotifierMessage } from '@glimmerlane/mobile/src/device/notifier/Notifier';
import { selectWalks } from '@glimmerlane/mobile/src/state/walks/walksSlice';
import { useSyncExternalStore } from 'react';
import type { ReactElement } from 'react';
import type { PhoneProps } from './phoneHandle';

export function NotifierSection({ phone: { runtime, simulator } }: PhoneProps): ReactElement {
  const { store } = runtime;
  const trailId = useSyncExternalStore(
    store.subscribe,
    () => selectWalks(store.getState()).at(0)?.trailId,
  );

  function sendMessage(type: NotifierMessage['type']): void {
    if (trailId) simulator.events.emit('notifierMessage', { type, trailId });
  }

  return (
    <section>
      <h2>Notify about the latest walk’s trail</h2>
      <div className="row">
        <button disabled={!trailId} onClick={() => sendMessage('photoChecked')}>
          Photo checked
        </button>
        <button disabled={!trailId} onClick={() => sendMessage('votingOpened')}>
          Voting opened
        </button>
      </div>
    </section>
  );
}
