import { useClockStore } from '../state/clockStore';

/** The server's time, updated once a minute. */
export default function useNow() {
  return useClockStore((state) => state.now);
}
