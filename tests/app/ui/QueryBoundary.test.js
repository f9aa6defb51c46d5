import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import QueryBoundary from '../../../components/ui/QueryBoundary';

function renderBoundary(query) {
  render(<QueryBoundary query={query}>{(data) => <Text>{data}</Text>}</QueryBoundary>);
}

test('shows a skeleton while loading', () => {
  renderBoundary({});

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('keeps cached content when a refetch fails', () => {
  renderBoundary({ data: 'Cached', isError: true, error: new Error('No response') });

  expect(screen.getByText('Cached')).toBeOnTheScreen();
});

test('replaces cached content when the server answers 404', () => {
  renderBoundary({ data: 'Cached', isError: true, error: { status: 404 } });

  expect(screen.getByText('Not available')).toBeOnTheScreen();
});

test('refetches on Retry', async () => {
  const refetch = jest.fn();
  renderBoundary({ isError: true, error: new Error('No response'), refetch });

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});
