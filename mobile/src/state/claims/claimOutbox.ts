import type { ClaimInput } from '@glimmerlane/core/model/claim';
import type { ApiClient } from '../../api/ApiClient';
import { isRetryableFailure, toApiFailure } from '../../api/ApiError';
import type { OutboxItem } from '../outbox/outbox';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../store';
import { claimChanged, selectClaim } from './claimsSlice';
import type { LocalClaim } from './claimsSlice';

async function requestClaim(
  api: ApiClient,
  walkId: string,
  input: ClaimInput,
): Promise<LocalClaim> {
  try {
    const { code } = await api.claimTreat(walkId, input);
    return { status: 'claimed', code };
  } catch (error) {
    const failure = toApiFailure(error);
    if (isRetryableFailure(failure)) throw error;
    return { status: 'refused', message: failure.message };
  }
}

function sendClaim(walkId: string, input: ClaimInput): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const claim = await requestClaim(api, walkId, input);
    // The walk may have been deleted during the request.
    if (selectClaim(getState(), walkId)) dispatch(claimChanged({ walkId, claim }));
  };
}

export function listClaimOutboxItems(state: RootState): OutboxItem[] {
  return Object.entries(state.claims).flatMap(([walkId, claim]) =>
    claim.status === 'queued' ? [{ id: walkId, send: sendClaim(walkId, claim.input) }] : [],
  );
}
