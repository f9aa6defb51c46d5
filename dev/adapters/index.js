import { showToast } from '../../state/toastStore';
import { clipboard } from './clipboard';
import DateTimeInput from './DateTimeInput';
import { documents } from './documents';
import { fileSharing } from './fileSharing';
import { images } from './images';
import { location } from './location';
import MapView from './MapView';
import { notifications } from './notifications';
import { outboxFiles } from './outboxFiles';

const describePhoneAction = (text) => showToast(`On a phone, this ${text}`, { tone: 'info' });

/** Browser stand-ins for the adapters in device/. */
export const device = {
  clipboard,
  DateTimeInput,
  documents,
  fileSharing,
  images,
  location,
  MapView,
  notifications,
  outboxFiles,
  calendar: {
    async addEntry({ title }) {
      describePhoneAction(`adds ${title} to your calendar`);
      return { isDenied: false };
    },
  },
  haptics: { playCommit() {} },
  links: {
    openSettings: () => describePhoneAction('opens the app’s settings'),
    openEmail: (address) => describePhoneAction(`starts an email to ${address}`),
    openDirections: (address) => describePhoneAction(`opens directions to ${address}`),
    shareLink: ({ url }) => describePhoneAction(`shares ${url}`),
  },
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    deleteItem: async (key) => localStorage.removeItem(key),
  },
};
