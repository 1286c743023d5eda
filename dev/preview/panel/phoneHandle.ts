/** One run of the app inside the frame. Restarting the app replaces it. */
export type PhoneHandle = Pick<Window, 'cameraSource' | 'runtime' | 'simulator'>;

export interface PhoneProps {
  phone: PhoneHandle;
}
