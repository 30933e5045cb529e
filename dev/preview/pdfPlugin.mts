import { text } from 'node:stream/consumers';

import { chromium } from '@playwright/test';
import { require as requireTypeScript } from 'tsx/cjs/api';
import type { Connect, Plugin } from 'vite';

// Vite's configuration has to load as a native ES module, and chromium.ts is in a CommonJS package.
const { getChromiumOptions } = requireTypeScript(
  '../chromium.ts',
  import.meta.url,
) as typeof import('../chromium');

async function printPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ format: 'A4' });
  } finally {
    await browser.close();
  }
}

function addPdfRoute({ middlewares }: { middlewares: Connect.Server }): void {
  middlewares.use('/__pdf', (request, response, next) => {
    // Unlike POST, PUT needs a CORS preflight, which Vite refuses to other websites.
    if (request.method !== 'PUT') {
      next();
      return;
    }
    text(request)
      .then(printPdf)
      .then((pdf) => response.setHeader('Content-Type', 'application/pdf').end(pdf))
      .catch(next);
  });
}

/** Answers `PUT /__pdf` with the HTML of the request body, printed by Chromium. */
export function createPdfPlugin(): Plugin {
  return { name: 'pdf', configureServer: addPdfRoute, configurePreviewServer: addPdfRoute };
}
