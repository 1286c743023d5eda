import { connectApi } from '@glimmerlane/dev/server/connectApi';
import { hash } from 'node:crypto';
import { expect } from 'vitest';
import { sendRequest } from './sendRequest';

/** Downloads the trail's pack and checks the size and hash of every file. */
export async function expectPackIntact(apiUrl: string, trailId: string) {
  const { files } = await connectApi(apiUrl).getPack(trailId);
  expect(files).not.toHaveLength(0);
  for (const file of files) {
    const { bytes } = await sendRequest(apiUrl, `GET ${file.url}`);
    expect(file).toMatchObject({ bytes: bytes.length, sha256: hash('sha256', bytes) });
  }
}
