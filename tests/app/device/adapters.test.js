import * as Calendar from 'expo-calendar/legacy';
import * as Haptics from 'expo-haptics';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform, Share } from 'react-native';
import { calendar } from '../../../device/calendar';
import { haptics } from '../../../device/haptics';
import { links } from '../../../device/links';
import { location } from '../../../device/location';
import { secureStorage } from '../../../device/secureStorage';

jest.mock('expo-calendar/legacy');
jest.mock('expo-haptics');
jest.mock('expo-location');
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK: 'afterFirstUnlock', setItemAsync: jest.fn() }));

describe('calendar', () => {
  const entry = {
    title: 'Azul',
    startAt: '2027-03-04T19:00:00Z',
    endAt: '2027-03-04T22:00:00Z',
    timezone: 'Asia/Tokyo',
  };

  test('opens the system form with the times and zone of the venue', async () => {
    Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: true });

    await calendar.addEntry(entry);

    expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Azul', startDate: new Date(entry.startAt), timeZone: 'Asia/Tokyo' }),
    );
  });

  test('sends empty text for a missing address and notes', async () => {
    Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: true });

    await calendar.addEntry({ ...entry, address: null, notes: null });

    expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith(
      expect.objectContaining({ location: '', notes: '' }),
    );
  });

  test('reports a denied permission', async () => {
    Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await calendar.addEntry(entry)).toEqual({ isDenied: true });
  });
});

describe('location', () => {
  test('reports a permission that cannot be requested again', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({
      granted: false,
      canAskAgain: false,
      status: 'denied',
    });

    expect(await location.requestPermission()).toEqual({ isGranted: false, isUndetermined: false, canAskAgain: false });
  });

  test('takes a new fix when there is no recent one', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 51.5, longitude: -0.1 } });

    expect(await location.getPosition()).toEqual({ lat: 51.5, lng: -0.1 });
  });

  test('never opens the system dialog for location settings', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);

    await location.getPosition();

    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });

  test('has no position when location services are off', async () => {
    Location.getLastKnownPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

    expect(await location.getPosition()).toBeNull();
  });
});

describe('links', () => {
  beforeEach(() => {
    Linking.openURL.mockResolvedValue();
  });

  test('opens the maps app of the platform with the address encoded', async () => {
    await links.openDirections('Dice & Co, Leeds');

    const prefix = Platform.select({ ios: 'https://maps.apple.com/?daddr=', android: 'geo:0,0?q=' });
    expect(Linking.openURL).toHaveBeenCalledWith(`${prefix}Dice%20%26%20Co%2C%20Leeds`);
  });

  test('opens directions on the web when no maps app is installed', async () => {
    Linking.openURL.mockImplementation(async (url) => {
      if (url.startsWith('geo:')) {
        throw new Error(`No activity found to handle ${url}`);
      }
    });

    await links.openDirections('Leeds');

    expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(/^https:.*=Leeds$/));
  });

  test('shares the link inside the message', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({});

    await links.shareLink({ text: 'Join me', url: 'https://example.com/a' });

    expect(Share.share).toHaveBeenCalledWith({ message: 'Join me\nhttps://example.com/a' });
  });
});

test('secureStorage keeps values readable while the phone is locked', async () => {
  await secureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 'afterFirstUnlock' });
});

test('haptics plays a light impact on commit', async () => {
  await haptics.playCommit();

  expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
});
