import { QueryObserver } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import OfflineBanner from '../../../components/ui/OfflineBanner';
import { NetworkError } from '../../../services/errors';
import { queryClient } from '../../../services/queryClient';

const UNREACHABLE_PATTERN = /Can’t reach Tablemoot/;

let unsubscribe;

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders the banner beside a cached query whose refetch and retries got no response. Resolves to its `queryFn`. */
async function renderWithFailedQuery() {
  const queryFn = jest.fn().mockRejectedValue(new NetworkError({ isOffline: false }));
  const options = { queryKey: ['plans'], queryFn, initialData: [], staleTime: 0 };
  unsubscribe = new QueryObserver(queryClient, options).subscribe(() => {});
  render(<OfflineBanner />);
  await advanceTime(5000);
  return queryFn;
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  unsubscribe();
  queryClient.clear();
  jest.useRealTimers();
});

test('shows a notice when the device is online and a refetch gets no response', async () => {
  await renderWithFailedQuery();

  expect(screen.getByText(UNREACHABLE_PATTERN)).toBeOnTheScreen();
});

test('removes the notice once the server responds again, with no online event', async () => {
  const queryFn = await renderWithFailedQuery();

  queryFn.mockResolvedValue([]);
  await advanceTime(15_000);

  expect(screen.queryByText(UNREACHABLE_PATTERN)).not.toBeOnTheScreen();
});
