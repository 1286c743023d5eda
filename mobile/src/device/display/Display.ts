export interface Display {
  /** Stops the screen from locking by itself. The power button still locks it. */
  setKeepAwake(isKeptAwake: boolean): void;
}
