import { insertGeoNamesRecords } from '../../services/places/loadPlaces.js';

export const LONDON = { lat: 51.51, lng: -0.13 };
export const CHICAGO = { lat: 41.85, lng: -87.65 };
const LEEDS = { lat: 53.8, lng: -1.55 };

const ENGLAND = { countryCode: 'GB', regionCode: 'ENG', region: 'England', timezone: 'Europe/London' };
const ILLINOIS = { countryCode: 'US', regionCode: 'IL', region: 'Illinois', timezone: 'America/Chicago' };

const TEST_PLACES = [
  { name: 'London', ...LONDON },
  { name: 'Chicago', ...CHICAGO, ...ILLINOIS },
  { name: 'Leeds', ...LEEDS },
];

let lastPlaceId = 0;

/** Stands in for the bundled place data, which only the place tests load. */
export function insertTestPlaces(database, places = TEST_PLACES) {
  const records = places.map(({ lat, lng, ...place }) => ({
    ...ENGLAND,
    ...place,
    geonameId: (lastPlaceId += 1),
    latitude: lat,
    longitude: lng,
    population: 1000000,
  }));
  return insertGeoNamesRecords(database, records);
}
