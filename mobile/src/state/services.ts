import type { ApiClient } from '../api/ApiClient';
import type { Device } from '../device/Device';
import type { Persistence } from '../storage/persistence';
import type { RootState } from './rootReducer';

export interface AppSettings {
  /** Without a trailing slash. */
  apiUrl: string;
  mapboxToken: string | null;
}

/** The third argument of every thunk. */
export interface Services {
  api: ApiClient;
  device: Device;
  persistence: Persistence<RootState>;
  settings: AppSettings;
}
