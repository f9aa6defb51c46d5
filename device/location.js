import * as Location from 'expo-location';

const MAX_POSITION_AGE_MS = 5 * 60 * 1000;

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
        (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      return null;
    }
  },
};
