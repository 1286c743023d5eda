import { isAnyOf } from '@reduxjs/toolkit';
import { connectivityChanged, foregroundChanged, selectIsOnline } from '../device/deviceSlice';
import type { RootState } from '../rootReducer';
import { sessionStarted } from '../session/sessionSlice';
import type { AppThunk, StoreContext } from '../store';

const FIRST_RETRY_DELAY_MS = 3_000;
const MAX_RETRY_DELAY_MS = 120_000;

export interface OutboxItem {
  id: string;
  /**
   * Records success or a final refusal in the state, so that the source stops listing the item.
   * It throws to be retried.
   */
  send: AppThunk<Promise<void>>;
}

/**
 * Lists what can be sent now. Items derive from stored records instead of being stored themselves,
 * so a kill cannot separate a record from its pending request.
 */
type OutboxSource = (state: RootState) => OutboxItem[];

/** Sends one item at a time while online, with exponential backoff for each failing item. */
function startSource(
  { store, services, startListening }: StoreContext,
  listItems: OutboxSource,
): void {
  const failureCounts = new Map<string, number>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let isSending = false;

  function scheduleRetry(itemId: string): void {
    const failureCount = failureCounts.get(itemId) ?? 0;
    failureCounts.set(itemId, failureCount + 1);
    const backoffMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** failureCount);
    // Jitter stops all clients from retrying in the same second after an outage.
    const delayMs = backoffMs * (0.5 + Math.random() / 2);
    const timer = setTimeout(() => {
      retryTimers.delete(itemId);
      void sendDueItems();
    }, delayMs);
    retryTimers.set(itemId, timer);
  }

  function findDueItem(): OutboxItem | undefined {
    const state = store.getState();
    return selectIsOnline(state)
      ? listItems(state).find(item => !retryTimers.has(item.id))
      : undefined;
  }

  async function sendDueItems(): Promise<void> {
    if (isSending || !findDueItem()) return;
    isSending = true;
    // Local first: a record is stored before its request leaves.
    await services.persistence.flush();
    for (let item = findDueItem(); item; item = findDueItem()) {
      try {
        await store.dispatch(item.send);
        failureCounts.delete(item.id);
      } catch {
        scheduleRetry(item.id);
      }
    }
    isSending = false;
  }

  startListening({
    matcher: isAnyOf(connectivityChanged, foregroundChanged, sessionStarted),
    effect: async () => {
      retryTimers.forEach(timer => clearTimeout(timer));
      retryTimers.clear();
      await sendDueItems();
    },
  });
  store.subscribe(sendDueItems);
  void sendDueItems();
}

/** Sources run side by side, so a slow photo upload does not delay a treat claim. */
export function startOutbox(context: StoreContext, sources: OutboxSource[]): void {
  for (const source of sources) startSource(context, source);
}
