import { PIN_KINDS } from '@tablemoot/schemas/map';
import { max } from 'date-fns';
import { listEventPins, listGroupPins, listStorePins } from '../models/communityPins.js';
import { listPlayerPins, listSessionPins } from '../models/mapPins.js';
import { createBoxArea } from '../utils/geography.js';
import { addOpeningStatus } from './stores/openingHours.js';

const MAX_PINS_PER_KIND = 100;

const PIN_QUERIES_BY_KIND = {
  session: listSessionPins,
  event: listEventPins,
  store: listStorePins,
  group: listGroupPins,
  player: listPlayerPins,
};

function getSearchArea({ lat, lng, radiusKm, west, south, east, north }) {
  return west === undefined ? { centre: { lat, lng }, radiusKm } : createBoxArea({ west, south, east, north });
}

export async function searchMap({ database, clock }, { viewerId, query }) {
  const now = clock.getNow();
  const search = {
    viewerId,
    area: getSearchArea(query),
    gameTypes: query.gameTypes,
    from: max([now, query.from ?? now]),
    to: query.to,
    limit: MAX_PINS_PER_KIND + 1,
  };
  const kinds = PIN_KINDS.filter((kind) => query.kinds.length === 0 || query.kinds.includes(kind));
  const pinLists = await Promise.all(kinds.map((kind) => PIN_QUERIES_BY_KIND[kind](database, search)));

  return {
    pins: pinLists
      .flatMap((pins) => pins.slice(0, MAX_PINS_PER_KIND))
      .map((pin) => (pin.kind === 'store' ? addOpeningStatus(pin, now) : pin)),
    isTruncated: pinLists.some((pins) => pins.length > MAX_PINS_PER_KIND),
  };
}
