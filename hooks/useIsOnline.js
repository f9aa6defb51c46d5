import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener) => onlineManager.subscribe(listener);
const getSnapshot = () => onlineManager.isOnline();

export default function useIsOnline() {
  return useSyncExternalStore(subscribe, getSnapshot);
}
