import { calendar } from './calendar';
import { clipboard } from './clipboard';
import DateTimeInput from './DateTimeInput';
import { documents } from './documents';
import { fileSharing } from './fileSharing';
import { haptics } from './haptics';
import { images } from './images';
import { links } from './links';
import { location } from './location';
import MapView from './MapView';
import { notifications } from './notifications';
import { outboxFiles } from './outboxFiles';
import { secureStorage } from './secureStorage';

/** The phone's adapters. dev/adapters/index.js provides the same interface for the browser preview. */
export const device = {
  calendar,
  clipboard,
  DateTimeInput,
  documents,
  fileSharing,
  haptics,
  images,
  links,
  location,
  MapView,
  notifications,
  outboxFiles,
  secureStorage,
};
