import { randomInt } from 'node:crypto';
import { findNearestPlace } from '../../models/places.js';
import { findPrivatePlacePin, insertPrivatePlacePin } from '../../models/privatePlacePins.js';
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

/** Adds the public `pin` and the `areaName`, which derives from the pin so that it discloses no more. */
export async function resolveSessionPlace(transaction, { hostId, placeKind, address, lat, lng }) {
  const point = { lat, lng };
  const pin = placeKind === 'private' ? await getOrCreatePrivatePin(transaction, { hostId, point }) : point;
  const area = await findNearestPlace(transaction, pin);
  return { address, lat, lng, pin, areaName: area.name };
}
