import { StackActions } from '@react-navigation/native';
import { AppState } from 'react-native';
import { navigationRef } from './linking';

const ROUTES_BY_TARGET_KIND = {
  session: { name: 'SessionDetail', paramName: 'sessionId' },
  event: { name: 'EventDetail', paramName: 'eventId' },
  group: { name: 'GroupPage', paramName: 'groupId' },
  user: { name: 'UserProfile', paramName: 'userId' },
  conversation: { name: 'Conversation', paramName: 'conversationId' },
};

function isTargetOpen({ targetKind, targetId }) {
  const route = ROUTES_BY_TARGET_KIND[targetKind];
  const currentRoute = navigationRef.isReady() ? navigationRef.getCurrentRoute() : null;
  return Boolean(route) && currentRoute?.name === route.name && currentRoute.params[route.paramName] === targetId;
}

export function isConversationOnScreen(notification) {
  return notification.targetKind === 'conversation' && AppState.currentState === 'active' && isTargetOpen(notification);
}

/** A `targetKind` that a newer server added opens nothing. */
export function openNotificationTarget(notification) {
  const route = ROUTES_BY_TARGET_KIND[notification.targetKind];
  if (route && !isTargetOpen(notification)) {
    navigationRef.dispatch(StackActions.push(route.name, { [route.paramName]: notification.targetId }));
  }
}
