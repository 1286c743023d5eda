import type { Device } from '../../device/Device';
import type { AppThunk } from '../store';
import { systemPromptClosed, systemPromptOpened } from './deviceSlice';

/**
 * Runs a permission request or a share sheet. Android reports the app as backgrounded meanwhile,
 * and that must not pause the walk.
 */
export function runSystemPrompt<Result>(
  prompt: (device: Device) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, { device }) => {
    dispatch(systemPromptOpened());
    try {
      return await prompt(device);
    } finally {
      dispatch(systemPromptClosed());
    }
  };
}
