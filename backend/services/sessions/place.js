import { randomInt } from 'node:crypto';
import { ValidationError } from '../../errors.js';
import { findNearestPlace } from '../../models/places.js';
import { findPrivatePlacePin, insertPrivatePlacePin } from '../../models/privatePlacePins.js';
import { findVisibleStore } from '../../models/stores.js';
import { offsetPoint } from '../../utils/geography.js';

const MIN_OFFSET_METRES = 800;
const MAX_OFFSET_METRES = 1200;
const PIN_REUSE_DISTANCE_METRES = 200;

async function getOrCreatePrivatePin(transaction, { hostId, point }) {
  const storedPin = await findPrivatePlacePin(transaction, {
    hostId,
    point,
    maxDistanceMetres: PIN_REUSE_DISTANCE_METRES,
  });
  if (storedPin) {
    return storedPin;
  }

  const pin = offsetPoint(point, {
    distanceKm: randomInt(MIN_OFFSET_METRES, MAX_OFFSET_METRES) / 1000,
    bearingDegrees: randomInt(36_000) / 100,
  });
  await insertPrivatePlacePin(transaction, { hostId, point, pin });
  return pin;
}

async function resolveStorePlace(transaction, { hostId, storeId }) {
  const store = await findVisibleStore(transaction, { storeId, viewerId: hostId });
  if (!store) {
    throw new ValidationError({ storeId: 'That store is no longer listed. Choose another place.' });
  }
  const { address, lat, lng, areaName } = store;
  return { storeId, address, lat, lng, pin: { lat, lng }, areaName };
}

/** Adds the public `pin` and the `areaName`, which derives from the pin so that it discloses no more. */
export async function resolveSessionPlace(transaction, { hostId, placeKind, storeId, address, lat, lng }) {
  if (placeKind === 'store') {
    return resolveStorePlace(transaction, { hostId, storeId });
  }
  const point = { lat, lng };
  const pin = placeKind === 'private' ? await getOrCreatePrivatePin(transaction, { hostId, point }) : point;
  const area = await findNearestPlace(transaction, pin);
  return { storeId: null, address, lat, lng, pin, areaName: area.name };
}
