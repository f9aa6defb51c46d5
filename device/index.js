import { calendar } from './calendar';
import DateTimeInput from './DateTimeInput';
import { haptics } from './haptics';
import { images } from './images';
import { links } from './links';
import { location } from './location';
import MapView from './MapView';
import { secureStorage } from './secureStorage';

/** The phone's adapters. dev/adapters/index.js provides the same interface for the browser preview. */
export const device = { calendar, DateTimeInput, haptics, images, links, location, MapView, secureStorage };
