import type { OutboxItem } from '../outbox/outbox';
import type { RootState } from '../rootReducer';

export function listPhotoOutboxItems(_state: RootState): OutboxItem[] {
  return [];
}
