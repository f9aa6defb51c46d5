import { useNavigation } from '@react-navigation/native';
import useViewerId from '../useViewerId';
import useBlockUser from './useBlockUser';

// These screens would show "Not available" once their user is blocked.
const USER_SCREEN_NAMES = ['UserProfile', 'Conversation'];

/**
 * Returns the `MenuButton` actions for someone else's content: Report and, when `targetKind` is 'user', Block.
 * `user` is the UserSummary of that user or of the content's author. The viewer's own content gets no actions.
 */
export default function useSafetyActions({ targetKind, targetId, user }) {
  const navigation = useNavigation();
  const viewerId = useViewerId();
  const confirmBlock = useBlockUser({
    onBlocked() {
      if (USER_SCREEN_NAMES.includes(navigation.getState().routes.at(-1).name) && navigation.canGoBack()) {
        navigation.goBack();
      }
    },
  });

  if (!targetId || [targetId, user?.id].includes(viewerId)) {
    return [];
  }
  const reportAction = {
    label: 'Report',
    icon: 'flag-outline',
    isDestructive: true,
    onPress: () => navigation.push('Report', { targetKind, targetId }),
  };
  const blockAction = {
    label: 'Block',
    icon: 'account-cancel',
    isDestructive: true,
    onPress: () => confirmBlock({ id: targetId, displayName: user?.displayName ?? 'this player' }),
  };
  return targetKind === 'user' ? [reportAction, blockAction] : [reportAction];
}
