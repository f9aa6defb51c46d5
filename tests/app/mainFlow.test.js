import { screen, userEvent } from '@testing-library/react-native';
import { startBackendProcess } from './support/backendProcess';
import { completeProfileSetup, enterText, pickLondon, pressButton, renderApp, signIn } from './support/renderApp';

let backend;

beforeAll(async () => {
  backend = await startBackendProcess();
});

afterAll(() => backend.close());

test('a new user signs in, sets up a profile and hosts a session', async () => {
  renderApp({ backend });
  await signIn({ backend, email: 'host@example.com' });
  await completeProfileSetup({ handle: 'host' });

  await userEvent.press((await screen.findAllByRole('button', { name: 'Host a session' }))[0]);
  await enterText('Game', 'Azul');
  await userEvent.press(screen.getByRole('radio', { name: /An address/ }));
  await pressButton(/^Address/);
  await pickLondon();
  await pressButton('Confirm place');
  await pressButton('Host session');

  expect(await screen.findByText('1 / 4 seats')).toBeOnTheScreen();
});
