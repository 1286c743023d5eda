/** The part of AsyncStorage that the app uses. Each write is atomic. */
export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
