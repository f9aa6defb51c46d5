import { Linking } from 'react-native';
import { createLinking, holdIncomingLinks } from '../../../navigation/linking';

const LINK = 'tablemoot://sessions/azul';
const { getInitialURL } = createLinking({});

let stopHoldingLinks;

function launchApp(url) {
  Linking.getInitialURL.mockResolvedValue(url);
  Linking.addEventListener.mockReturnValue({ remove() {} });
  stopHoldingLinks = holdIncomingLinks();
}

afterEach(() => stopHoldingLinks());

test('opens the link that launched the app', async () => {
  launchApp(LINK);

  expect(await getInitialURL()).toBe(LINK);
});

test('does not open the launch link again for the next account', async () => {
  launchApp(LINK);
  await getInitialURL();

  expect(await getInitialURL()).toBeNull();
});

test('opens a link that arrived during sign-in', async () => {
  launchApp(null);
  const [[, handleLink]] = Linking.addEventListener.mock.calls;

  handleLink({ url: LINK });

  expect(await getInitialURL()).toBe(LINK);
});

test('opens the launch link of a new activity in a running process', async () => {
  launchApp(null);
  await getInitialURL();
  stopHoldingLinks();

  launchApp(LINK);

  expect(await getInitialURL()).toBe(LINK);
});
