import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createQueryPersister } from '../../../services/cache/createQueryPersister';
import { removeUnobservedQueries } from '../../../services/cache/removeUnobservedQueries';
import { CACHE_LIMITS } from '../../../services/cache/selectEvictions';
import { startCache } from '../../../services/cache/startCache';
import { RefusalError } from '../../../services/errors';
import { queryClient } from '../../../services/queryClient';
import { useAuthStore } from '../../../state/authStore';

const meta = { isPersisted: true };

/** A new run of the app: an empty client, restored from storage. */
async function startClient(accountId = 'mira') {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  await createQueryPersister(client, accountId).restore();
  return client;
}

function fetchData(client, queryKey, data) {
  return client.fetchQuery({ queryKey, queryFn: () => data, meta, staleTime: 0 });
}

async function readAfterRestart(queryKey, accountId) {
  return (await startClient(accountId)).getQueryData(queryKey);
}

function observeQuery(client, queryKey) {
  return new QueryObserver(client, { queryKey, meta, enabled: false }).subscribe(() => {});
}

beforeEach(() => AsyncStorage.clear());

test('restores a fetched query as stale', async () => {
  await fetchData(await startClient(), ['plans'], ['Azul']);

  expect((await startClient()).getQueryState(['plans'])).toMatchObject({ data: ['Azul'], isInvalidated: true });
});

test('stores no query without meta.isPersisted', async () => {
  await (await startClient()).fetchQuery({ queryKey: ['search'], queryFn: () => ['Azul'] });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('stores a setQueryData update of a restored query', async () => {
  await fetchData(await startClient(), ['plans'], ['Azul']);

  (await startClient()).setQueryData(['plans'], (names) => [...names, 'Brass']);

  expect(await readAfterRestart(['plans'])).toEqual(['Azul', 'Brass']);
});

test('stores data that was set before a screen observed it', async () => {
  const client = await startClient();
  client.setQueryData(['session', 1], 'Azul');

  observeQuery(client, ['session', 1]);

  expect(await readAfterRestart(['session', 1])).toBe('Azul');
});

test('restores the first three pages of an infinite query', async () => {
  const client = await startClient();

  await client.fetchInfiniteQuery({
    queryKey: ['history'],
    queryFn: ({ pageParam }) => `page ${pageParam}`,
    initialPageParam: 0,
    getNextPageParam: (page, pages) => pages.length,
    pages: 5,
    meta,
  });

  expect(await readAfterRestart(['history'])).toEqual({ pages: ['page 0', 'page 1', 'page 2'], pageParams: [0, 1, 2] });
});

test.each([
  ['deletes', 404, undefined],
  ['keeps', 429, 'Azul'],
])('%s the row after a %i', async (action, status, expectedData) => {
  const client = await startClient();
  await fetchData(client, ['session', 1], 'Azul');

  await client.prefetchQuery({
    queryKey: ['session', 1],
    queryFn: () => Promise.reject(new RefusalError({ status })),
    meta,
  });

  expect(await readAfterRestart(['session', 1])).toBe(expectedData);
});

test('removes a query from memory when the screen that got its 404 closes', async () => {
  const client = await startClient();
  await fetchData(client, ['session', 1], 'Azul');
  const unsubscribe = observeQuery(client, ['session', 1]);
  const queryFn = () => Promise.reject(new RefusalError({ status: 404 }));
  await client.prefetchQuery({ queryKey: ['session', 1], queryFn, meta });

  unsubscribe();

  expect(client.getQueryData(['session', 1])).toBeUndefined();
});

test('stores only the last meta.persistedItemCount items', async () => {
  const client = await startClient();

  await client.fetchQuery({
    queryKey: ['messages'],
    queryFn: () => [1, 2, 3],
    meta: { ...meta, persistedItemCount: 2 },
  });

  expect(await readAfterRestart(['messages'])).toEqual([2, 3]);
});

test('shows another account nothing', async () => {
  await fetchData(await startClient('mira'), ['plans'], ['Azul']);

  expect(await readAfterRestart(['plans'], 'tom')).toBeUndefined();
});

test('restores the other rows when one is corrupt', async () => {
  const client = await startClient();
  await fetchData(client, ['plans'], ['Azul']);
  const [corruptKey] = await AsyncStorage.getAllKeys();
  await fetchData(client, ['me'], 'Mira');
  await AsyncStorage.setItem(corruptKey, '{"state":');

  expect(await readAfterRestart(['me'])).toBe('Mira');
});

describe('limits', () => {
  async function fetchMany(client, { queryCount, getKey, data = 'data' }) {
    for (let index = 0; index < queryCount; index += 1) {
      await fetchData(client, getKey(index), data);
    }
  }

  test('evicts the oldest query of a resource, and no other resource', async () => {
    const client = await startClient();
    await fetchData(client, ['plans'], ['Azul']);

    await fetchMany(client, { queryCount: CACHE_LIMITS.rowCountPerResource + 1, getKey: (index) => ['map', index] });

    expect(await readAfterRestart(['map', 0])).toBeUndefined();
    expect(await readAfterRestart(['plans'])).toEqual(['Azul']);
  });

  test('bounds the row count and keeps the query on screen', async () => {
    const client = await startClient();
    await fetchData(client, ['me'], 'Mira');
    observeQuery(client, ['me']);

    await fetchMany(client, { queryCount: CACHE_LIMITS.rowCount + 5, getKey: (index) => [index] });

    expect(await AsyncStorage.getAllKeys()).toHaveLength(CACHE_LIMITS.rowCount);
    expect(await readAfterRestart(['me'])).toBe('Mira');
  });

  test('bounds the total size in UTF-8 bytes', async () => {
    const dataOf900Kilobytes = '棋'.repeat(300_000);

    await fetchMany(await startClient(), { queryCount: 5, getKey: (index) => [index], data: dataOf900Kilobytes });

    expect(await AsyncStorage.getAllKeys()).toHaveLength(3);
  });

  test('deletes a row that grew too large', async () => {
    const client = await startClient();
    await fetchData(client, ['collection'], 'Azul');

    await fetchData(client, ['collection'], 'a'.repeat(CACHE_LIMITS.rowByteCount));

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('removeUnobservedQueries', () => {
  afterEach(() => queryClient.clear());

  test.each([
    ['removes', 'map', undefined],
    ['removes', 'messages', undefined],
    ['keeps', 'collection', 'data'],
  ])('%s an unobserved %s query', async (action, resource, expectedData) => {
    await fetchData(queryClient, [resource], 'data');

    removeUnobservedQueries();

    expect(queryClient.getQueryData([resource])).toBe(expectedData);
  });

  test('keeps a query that a screen observes', async () => {
    await fetchData(queryClient, ['map'], 'data');
    const unsubscribe = observeQuery(queryClient, ['map']);

    removeUnobservedQueries();

    expect(queryClient.getQueryData(['map'])).toBe('data');
    unsubscribe();
  });
});

test('sign-out empties the cache and leaves other stored data', async () => {
  useAuthStore.setState({ credentials: { accountId: 'mira' } });
  const cache = startCache();
  await cache.waitUntilRestored();
  await AsyncStorage.setItem('other', 'value');
  await fetchData(queryClient, ['plans'], ['Azul']);

  useAuthStore.setState({ credentials: null });

  expect(queryClient.getQueryData(['plans'])).toBeUndefined();
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual(['other']));
  cache.stop();
});
