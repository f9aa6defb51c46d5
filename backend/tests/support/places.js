import sql from 'sql-template-tag';

export const LONDON = { lat: 51.51, lng: -0.13 };
export const CHICAGO = { lat: 41.85, lng: -87.65 };

const TEST_PLACES = [
  { name: 'London', region: 'England', country: 'United Kingdom', ...LONDON, timezone: 'Europe/London' },
  { name: 'Chicago', region: 'Illinois', country: 'United States', ...CHICAGO, timezone: 'America/Chicago' },
];

/** Stands in for the bundled place data, which only the place tests load. */
export async function insertTestPlaces(database) {
  for (const [index, place] of TEST_PLACES.entries()) {
    await database.execute(sql`
      INSERT INTO places (id, name, region, country, lat, lng, timezone, population)
      VALUES (${index}, ${place.name}, ${place.region}, ${place.country}, ${place.lat}, ${place.lng},
        ${place.timezone}, 1000000)`);
  }
}
