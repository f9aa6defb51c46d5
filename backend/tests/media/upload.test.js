import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { createHttpClient, requireSuccess } from '../support/httpClient.js';
import { createPlayer, createPlayers } from '../support/players.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

function createImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'navy' } });
}

async function uploadImage(player, image = createImage().png()) {
  const { url } = await requireSuccess(player.upload('/media', await image.toBuffer()));
  return url;
}

async function getStoredMetadata(image) {
  const player = await createPlayer(backend);
  const { body } = await player.get(await uploadImage(player, image));
  return sharp(body).metadata();
}

test('keeps no GPS data', async () => {
  const photo = createImage()
    .jpeg()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } });

  const metadata = await getStoredMetadata(photo);

  assert.deepEqual([metadata.format, metadata.exif], ['jpeg', undefined]);
});

test('stores a rotated photo upright', async () => {
  const { width, height } = await getStoredMetadata(createImage(40, 20).jpeg().withMetadata({ orientation: 6 }));

  assert.deepEqual([width, height], [20, 40]);
});

test('answers a 6 MB upload with 413', async () => {
  const player = await createPlayer(backend);

  const { status, body } = await player.upload('/media', Buffer.alloc(6 * 2 ** 20));

  assert.deepEqual([status, body.message], [413, 'Choose a file of up to 5 MB']);
});

test('refuses an SVG named .png', async () => {
  const player = await createPlayer(backend);

  const response = await player.upload('/media', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

  assert.equal(response.status, 400);
});

test('refuses more than 25 megapixels', async () => {
  const player = await createPlayer(backend);

  const response = await player.upload('/media', await createImage(5001, 5000).png().toBuffer());

  assert.equal(response.status, 400);
});

test('refuses a request without a file', async () => {
  const player = await createPlayer(backend);

  assert.deepEqual((await player.post('/media', {})).body.fields, { file: 'Choose a file' });
});

test('hides an unattached upload from other users', async () => {
  const [owner, stranger] = await createPlayers(backend, 2);

  assert.equal((await stranger.get(await uploadImage(owner))).status, 404);
});

test('serves an avatar without a token', async () => {
  const player = await createPlayer(backend);
  const avatarUrl = await uploadImage(player);
  await player.patch('/me', { avatarUrl });

  const { headers } = await createHttpClient(backend).get(avatarUrl);

  assert.equal(headers.get('Content-Type'), 'image/png');
});

test('refuses another user’s upload as an avatar', async () => {
  const [owner, stranger] = await createPlayers(backend, 2);

  const response = await stranger.patch('/me', { avatarUrl: await uploadImage(owner) });

  assert.equal(response.status, 400);
});
