import { PortalProvider } from '@gorhom/portal';
import { render, screen } from '@testing-library/react-native';
import WinCelebration from '../../../components/results/WinCelebration';
import { useAuthStore } from '../../../state/authStore';

const VIEWER_ID = 'viewer';

function buildElement({ result, confirmed }) {
  return <WinCelebration session={{ attendees: [{ user: { id: VIEWER_ID }, result, confirmed }] }} />;
}

function renderResult(attendee) {
  render(buildElement(attendee), { wrapper: PortalProvider });
}

const queryCelebration = () => screen.queryByTestId('celebration', { includeHiddenElements: true });

beforeEach(() => useAuthStore.setState({ credentials: { accountId: VIEWER_ID } }));

test('celebrates when the viewer confirms a win', () => {
  renderResult({ result: 'win', confirmed: false });

  screen.rerender(buildElement({ result: 'win', confirmed: true }));

  expect(queryCelebration()).not.toBeNull();
});

test('does not celebrate a confirmed loss', () => {
  renderResult({ result: 'loss', confirmed: false });

  screen.rerender(buildElement({ result: 'loss', confirmed: true }));

  expect(queryCelebration()).toBeNull();
});

test('does not celebrate a win that was confirmed before mounting', () => {
  renderResult({ result: 'win', confirmed: true });

  expect(queryCelebration()).toBeNull();
});
