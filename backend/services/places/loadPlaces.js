import { runInTransaction } from '../../adapters/database.js';
import { readGeoNamesRecords } from '../../adapters/geoNames.js';
import { hasPlaces, insertPlaces, lockPlaces, vacuumPlaces } from '../../models/places.js';
import { toSearchKey, toSearchWords } from './searchKey.js';

const BATCH_SIZE = 5000;
const ALTERNATE_NAME_FACTOR = 0.2;
// GeoNames records an unknown population as 0.
const MIN_RANKED_POPULATION = 100;
// Common names that are not the country's English name, local name, code or initials.
const COUNTRY_ALIASES = { GB: 'Great Britain', NL: 'Holland', TR: 'Turkey', US: 'USA America' };

function listWeightedNames({ name, asciiName = name, alternateNames = [], population }) {
  const primaryWeight = Math.max(population, MIN_RANKED_POPULATION);
  const alternateWeight = Math.round(primaryWeight * ALTERNATE_NAME_FACTOR);
  // A later entry replaces an earlier one with the same key, so the primary names come last.
  const weightsByKey = new Map([
    ...alternateNames.map((alternateName) => [toSearchKey(alternateName), alternateWeight]),
    [toSearchKey(asciiName), primaryWeight],
    [toSearchKey(name), primaryWeight],
  ]);
  return [...weightsByKey].map(([searchKey, weight]) => ({ searchKey, weight }));
}

/** The words of `areaName`, and its initials when it has several: "British Columbia" adds "bc". */
function listAreaWords(areaName) {
  const words = toSearchWords(areaName);
  return words.length > 1 ? [...words, words.map(([initial]) => initial).join('')] : words;
}

function describeCountry(countryCode) {
  const getCountryName = (language) => new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(countryCode);
  const name = getCountryName('en');
  const localName = getCountryName(new Intl.Locale('und', { region: countryCode }).maximize().language);
  const otherNames = `${countryCode} ${localName} ${COUNTRY_ALIASES[countryCode] ?? ''}`;
  return { name, words: [...listAreaWords(name), ...toSearchWords(otherNames)] };
}

function toPlace(record, country) {
  const { region = null, regionCode = '', county = '' } = record;
  const regionWords = [...listAreaWords(region ?? ''), ...toSearchWords(`${regionCode} ${county}`)];
  return {
    id: record.geonameId,
    name: record.name,
    region,
    country: country.name,
    lat: record.latitude,
    lng: record.longitude,
    timezone: record.timezone,
    population: record.population,
    qualifierWords: [...new Set([...regionWords, ...country.words])],
    names: listWeightedNames(record),
  };
}

/** Inserts `records`, which have the fields that `readGeoNamesRecords` returns. */
export async function insertGeoNamesRecords(database, records) {
  const countryCodes = new Set(records.map((record) => record.countryCode));
  const countriesByCode = new Map([...countryCodes].map((code) => [code, describeCountry(code)]));
  for (let start = 0; start < records.length; start += BATCH_SIZE) {
    const batch = records.slice(start, start + BATCH_SIZE);
    const places = batch.map((record) => toPlace(record, countriesByCode.get(record.countryCode)));
    await insertPlaces(database, places);
  }
}

/** Loads the bundled GeoNames data, unless the database has places. An interrupted load leaves none. */
export async function loadPlaces(database) {
  const hasInserted = await runInTransaction(database, async (transaction) => {
    await lockPlaces(transaction);
    if (await hasPlaces(transaction)) {
      return false;
    }
    await insertGeoNamesRecords(transaction, readGeoNamesRecords());
    return true;
  });
  if (hasInserted) {
    await vacuumPlaces(database);
  }
}
