import { PREVIEW_DIRECTORY } from './expoEnvironment.js';
import { generateMapData } from './generateMapData.js';
import { runExpo } from './runExpo.js';

/** Bundles the preview into dev/dist. It is a development bundle, so that React's warnings reach the console. */
export async function exportPreview() {
  await generateMapData();
  runExpo(['export', '--platform', 'web', '--dev', '--no-minify', '--output-dir', 'dist'], {
    directory: PREVIEW_DIRECTORY,
  });
}
