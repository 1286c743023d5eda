import { hash } from 'node:crypto';
import { expect } from 'vitest';
import { sendRequest } from './sendRequest';
import { createClient } from './testClient';

/** Downloads the trail's pack and checks the size and hash of every file. */
export async function expectPackIntact(apiUrl: string, trailId: string) {
  const { files } = await createClient(apiUrl).getPack(trailId);
  expect(files).not.toHaveLength(0);
  for (const file of files) {
    const { bytes } = await sendRequest(apiUrl, `GET ${file.url}`);
    expect(file).toMatchObject({ bytes: bytes.length, sha256: hash('sha256', bytes) });
  }
}
