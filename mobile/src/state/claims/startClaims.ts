import type { StoreContext } from '../store';
import { claimsRestored, localClaimSchema } from './claimsSlice';

export function startClaims({ store, services }: StoreContext): Promise<void> {
  return services.persistence.restoreCollection({
    format: { name: 'claim', version: 1, schema: localClaimSchema },
    selectRecords: state => state.claims,
    onRestored: claims => store.dispatch(claimsRestored(claims)),
  });
}
