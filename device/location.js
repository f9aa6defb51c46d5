import * as Location from 'expo-location';

const MAX_POSITION_AGE_MS = 5 * 60 * 1000;
// Android's settings dialog pauses the app. Each resume reads the position, so a refusal would reopen the dialog.
const POSITION_OPTIONS = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };

function toPermission({ granted, canAskAgain, status }) {
  return { isGranted: granted, isUndetermined: status === 'undetermined', canAskAgain };
}

export const location = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),

  /** Resolves to `{lat, lng}`, or to null when location services are off or have no fix. */
  async getPosition() {
    try {
      const { coords } =
        (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
        (await Location.getCurrentPositionAsync(POSITION_OPTIONS));
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      return null;
    }
  },
};
