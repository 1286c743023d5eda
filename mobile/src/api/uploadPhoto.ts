import type { Photo, PhotoInput } from '@glimmerlane/core/model/photo';
import type { AxiosInstance } from 'axios';
import type { UploadPart } from '../device/files/FileStore';
import { formatAuthorization } from './httpClient';
import { startIdleTimer } from './idleTimer';

const UPLOAD_IDLE_TIMEOUT_MS = 30_000;

/** Has no overall timeout: the upload is aborted only when it stops making progress. */
export async function uploadPhoto(
  http: AxiosInstance,
  { stickers, ...fields }: PhotoInput,
  image: UploadPart,
  token: string,
): Promise<Photo> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('stickers', JSON.stringify(stickers));
  form.append('image', image as Blob);

  const controller = new AbortController();
  const idleTimer = startIdleTimer(UPLOAD_IDLE_TIMEOUT_MS, () => controller.abort());
  try {
    const response = await http.post<Photo>('/photos', form, {
      headers: { Authorization: formatAuthorization(token) },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: idleTimer.restart,
    });
    return response.data;
  } finally {
    idleTimer.cancel();
  }
}
