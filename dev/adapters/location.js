const POSITION_OPTIONS = { timeout: 5000, maximumAge: 60_000 };

function getPosition() {
  return new Promise((resolve) => {
    const resolvePosition = ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude });
    navigator.geolocation.getCurrentPosition(resolvePosition, () => resolve(null), POSITION_OPTIONS);
  });
}

async function getPermission() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return { isGranted: state === 'granted', isUndetermined: state === 'prompt', canAskAgain: state !== 'denied' };
}

export const location = {
  getPosition,
  getPermission,
  // A browser asks for the permission when a position is first requested.
  async requestPermission() {
    await getPosition();
    return getPermission();
  },
};
