import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { PREVIEW_DIRECTORY } from '../../../dev/scripts/expoEnvironment.js';
import { exportPreview } from '../../../dev/scripts/exportPreview.js';

/** Bundles the preview once and serves it at `PREVIEW_URL`. `PREVIEW_SKIP_EXPORT=1` reuses the last bundle. */
export default async function servePreview() {
  if (!process.env.PREVIEW_SKIP_EXPORT) {
    await exportPreview();
  }
  const root = path.join(PREVIEW_DIRECTORY, 'dist');
  const server = express()
    .use(express.static(root))
    .use((request, response) => response.sendFile('index.html', { root }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  return () => server.close();
}
