import { configure, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import axios from 'axios';
import App from '../../../App';
import { device } from '../../../device';
import { queryClient } from '../../../services/queryClient';

configure({ asyncUtilTimeout: 20_000 });

// The client is shared by the tests of one file.
afterEach(() => {
  queryClient.clear();
});

export function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}

/** Renders the whole app with the phone's adapters, signed out. */
export function renderApp({ backend, adapters }) {
  render(<App device={{ ...device, secureStorage: createMemoryStorage(), ...adapters }} apiUrl={backend.url} />);
}

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signIn({ backend, email }) {
  await enterText('Email address', email);
  await pressButton('Email me a code');
  await screen.findByLabelText('6-digit code');
  const { data } = await axios.get(`${backend.url}/dev/mail`, { params: { to: email } });
  await enterText('6-digit code', data.items[0].text.match(/\d{6}/)[0]);
}

export async function pickLondon() {
  await enterText('Search places', 'London');
  await pressButton(/England, United Kingdom/);
}

export async function completeProfileSetup({ handle }) {
  await enterText('Display name', 'Test Player');
  await enterText('Handle', handle);
  await pressButton(/^Home area/);
  await pickLondon();
  await pressButton('Continue');
}
