import { renderPoster } from '@glimmerlane/server/poster/renderPoster';
import { extractText, getDocumentProxy } from 'unpdf';
import { expect, onTestFinished, test } from 'vitest';
import { sendRequest } from '../../support/sendRequest';
import { createRoutedTrail, registerUser } from '../../support/testClient';
import { startTestServer } from '../../support/testServer';

async function readPages(pdf: Buffer) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map(page => page.replace(/\s/g, ''));
}

test('the poster is an A4 page with the typeable id', async () => {
  const pdf = await renderPoster({ id: 'H011Y234', name: 'Holly Lane' });

  const page = await (await getDocumentProxy(new Uint8Array(pdf))).getPage(1);
  expect(page.view).toEqual([0, 0, 595.28, 841.89]);
  expect(await readPages(pdf)).toEqual([expect.stringContaining('H011-Y234')]);
});

test.each([
  'Tŷ Gwyn & St Mary’s',
  ') Tj ET \\ << /JS (x) >> endstream',
  'W'.repeat(60),
  'a\n'.repeat(30),
  'Рождественские огни',
  '圣诞灯光之旅',
])('the name %j is drawn whole, as text, on one page', async name => {
  const pdf = await renderPoster({ id: 'H011Y234', name });

  expect(await readPages(pdf)).toEqual([expect.stringContaining(name.replace(/\s/g, ''))]);
});

test('emoji are left out of the name', async () => {
  const [page] = await readPages(await renderPoster({ id: 'H011Y234', name: 'Ivy 🎅🏽❄️ Lane' }));

  expect(page).toContain('IvyLane');
});

test('the route gives a PDF, or base 64 to a client that accepts only JSON', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const user = await registerUser(server.url);
  const { id } = await createRoutedTrail(user);

  const reply = await sendRequest(server.url, `GET /trails/${id}/poster`, user);
  const { pdfBase64 } = await user.getPoster(id);

  expect(reply.headers.get('Content-Type')).toBe('application/pdf');
  expect(await readPages(Buffer.from(pdfBase64, 'base64'))).toEqual(await readPages(reply.bytes));
});
