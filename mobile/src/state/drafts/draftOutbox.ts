import type { OutboxItem } from '../outbox/outbox';
import type { RootState } from '../rootReducer';

export function listDraftOutboxItems(_state: RootState): OutboxItem[] {
  return [];
}
