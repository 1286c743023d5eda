import { afterAll, beforeAll, expect, test } from 'vitest';
import { sendRequest } from '../../support/sendRequest';
import { createRoutedTrail, registerUser } from '../../support/testClient';
import { startTestServer } from '../../support/testServer';
import { analyzeMp3 } from './audioAnalysis';

let server: Awaited<ReturnType<typeof startTestServer>>;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function previewLine(text: string) {
  const owner = await registerUser(server.url);
  const { id } = await createRoutedTrail(owner);
  return sendRequest(server.url, `POST /trails/${id}/speech`, {
    token: owner.token,
    body: { guide: 'elf', text },
  });
}

test("anyone can hear a guide's greeting", async () => {
  const { body } = await sendRequest(server.url, 'GET /guides/santa/greeting');
  const audio = await analyzeMp3(Buffer.from(body.mp3Base64, 'base64'));
  expect(body).toMatchObject({
    text: expect.stringContaining("I'm Santa"),
    durationMs: expect.closeTo(audio.durationMs, -2),
  });
});

test('an unknown guide is refused', async () => {
  expect((await sendRequest(server.url, 'GET /guides/grinch/greeting')).status).toBe(400);
});

test("the owner hears an unsaved line in the chosen guide's voice", async () => {
  const { body } = await previewLine('Turn left into Worrick Road.');
  const audio = await analyzeMp3(Buffer.from(body.mp3Base64, 'base64'));
  expect(audio.getMedianPitchHz()).toBeGreaterThan(190);
});

test('previewing emoji alone says that there are no words', async () => {
  expect((await previewLine('🎄')).body.error.message).toMatch(/no words/);
});
