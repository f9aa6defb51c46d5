import { pressButton } from './actions.js';

/** A BoardGameGeek export of `gameCount` owned games, named "Game 0001" onwards. */
export function buildCollectionCsv(gameCount) {
  const rows = Array.from({ length: gameCount }, (_, index) => `Game ${String(index + 1).padStart(4, '0')},1`);
  return ['objectname,own', ...rows].join('\n');
}

/** Picks a file with the text `content` on the open import screen. */
export async function chooseImportFile(page, content) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose CSV file');
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({ name: 'collection.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export const MIXED_EXPORT_CSV = `objectname,own,itemtype
Azul,1,standalone
Hanabi,1,standalone
azul,1,standalone
Catan: Seafarers,1,expansion
Gloomhaven,0,standalone`;
