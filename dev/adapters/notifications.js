// The state lives in localStorage because a phone's notification tray outlives the app. The browser tests read it.
const STORAGE_KEY = 'preview.notifications';
const INITIAL_STATE = { permission: { isGranted: true, canAskAgain: true }, presented: {}, scheduled: {} };

function readState() {
  return { ...INITIAL_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY)) };
}

async function updateState(changes) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readState(), ...changes }));
}

export const notifications = {
  getPermission: async () => readState().permission,

  async requestPermission() {
    await updateState({ permission: INITIAL_STATE.permission });
    return INITIAL_STATE.permission;
  },

  present: (notification) => updateState({ presented: { ...readState().presented, [notification.key]: notification } }),
  schedule: (reminder) => updateState({ scheduled: { ...readState().scheduled, [reminder.key]: reminder } }),
  // JSON.stringify omits undefined values.
  cancel: (key) => updateState({ scheduled: { ...readState().scheduled, [key]: undefined } }),
  listScheduledKeys: async () => Object.keys(readState().scheduled),
  dismissAll: () => updateState({ presented: {} }),
  setBadgeCount: (badgeCount) => updateState({ badgeCount }),
  clearAll: () => updateState({ presented: {}, scheduled: {}, badgeCount: 0 }),

  /** A stored `tappedKey` stands for launching the app from that presented notification. */
  subscribeToTaps(listener) {
    const { presented, tappedKey } = readState();
    if (tappedKey) {
      updateState({ tappedKey: undefined });
      listener(presented[tappedKey]);
    }
    return () => {};
  },
};
