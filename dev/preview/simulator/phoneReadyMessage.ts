/** The phone's page posts this to its parent once `window.simulator` and `window.runtime` exist. */
export const PHONE_READY_MESSAGE = 'phoneReady';
