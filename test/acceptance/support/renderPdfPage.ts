import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';

/** Draws the first page with PDF.js, in a tab beside `page`. Returns a PNG data URL. */
export async function renderPdfPage(page: Page, pdf: Buffer): Promise<string> {
  const librarySource = await readFile(new URL(import.meta.resolve('unpdf/pdfjs')), 'utf8');
  const tab = await page.context().newPage();
  await tab.addScriptTag({ type: 'module', content: librarySource });
  await tab.waitForFunction(() => 'pdfjsLib' in window);
  const imageUrl = await tab.evaluate(async pdfBase64 => {
    const pdfDocument = await window.pdfjsLib.getDocument({ data: atob(pdfBase64) }).promise;
    const pdfPage = await pdfDocument.getPage(1);
    const viewport = pdfPage.getViewport({ scale: 1.5 });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await pdfPage.render({ canvas, viewport }).promise;
    return canvas.toDataURL();
  }, pdf.toString('base64'));
  await tab.close();
  return imageUrl;
}
