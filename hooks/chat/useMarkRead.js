import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { markMessagesRead } from '../../services/api/chat';
import { subscribeToSocketEvent } from '../../services/socket';
import { NOTIFICATIONS_KEY } from '../notifications/notificationQueries';

const subscribeToAppFocus = (listener) => focusManager.subscribe(listener);
const getIsAppFocused = () => focusManager.isFocused();

/** Moves the user's read position to `sequence` while the screen and the app are in front. */
export default function useMarkRead({ id: conversationId, readSequence }, sequence) {
  const queryClient = useQueryClient();
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, getIsAppFocused);
  const shouldMark = isScreenFocused && isAppFocused && sequence > readSequence;

  useEffect(() => {
    if (!shouldMark) {
      return;
    }
    // Reading also clears the conversation's notification. A failure is repeated on the next connect.
    const markRead = () =>
      markMessagesRead({ conversationId, sequence }).then(
        () => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY }),
        () => {},
      );
    markRead();
    return subscribeToSocketEvent('connect', markRead);
  }, [shouldMark, conversationId, sequence, queryClient]);
}
