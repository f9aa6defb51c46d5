import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLeaveConversation, useSetMuted } from '../../hooks/chat/chatMutations';
import useSafetyActions from '../../hooks/safety/useSafetyActions';
import useNow from '../../hooks/useNow';
import { requestConfirmation } from '../../state/dialogStore';
import { colors, sizes, spacing } from '../../styles/tokens';
import BackButton from '../layout/BackButton';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import MenuButton from '../ui/MenuButton';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import Typography from '../ui/Typography';
import { describeConversation } from './chatLabels';
import ConversationPicture from './ConversationPicture';

const LEAVE_DIALOG = {
  title: 'Leave this chat?',
  message: 'You won’t see its messages unless a friend adds you again.',
  confirmLabel: 'Leave chat',
  isDestructive: true,
};

/** The screens that a conversation links to, the main one first. */
function listDestinations({ id, otherUser, session, group }) {
  return [
    otherUser?.handle && { label: 'View profile', icon: 'account', route: ['UserProfile', { userId: otherUser.id }] },
    session && { label: 'View session', icon: 'calendar-star', route: ['SessionDetail', { sessionId: session.id }] },
    group && { label: `View ${group.kind}`, icon: 'account-group', route: ['GroupPage', { groupId: group.id }] },
    !otherUser && { label: 'Members', icon: 'account-multiple', route: ['ChatMembers', { conversationId: id }] },
  ].filter(Boolean);
}

export default function ConversationHeader({ conversation }) {
  const { id, title, otherUser, isMuted, canLeave } = conversation;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const setMuted = useSetMuted(id);
  const leaveConversation = useLeaveConversation(id);
  const safetyActions = useSafetyActions({ targetKind: 'user', targetId: otherUser?.id, user: otherUser });

  async function confirmLeave() {
    if (await requestConfirmation(LEAVE_DIALOG)) {
      leaveConversation.mutate();
    }
  }

  const navigationActions = listDestinations(conversation).map(({ route, ...action }) => ({
    ...action,
    onPress: () => navigation.push(...route),
  }));
  const actions = [
    ...navigationActions,
    {
      label: isMuted ? 'Unmute' : 'Mute',
      icon: isMuted ? 'bell' : 'bell-off',
      onPress: () => setMuted.mutate(!isMuted),
    },
    canLeave && { label: 'Leave chat', icon: 'logout', isDestructive: true, onPress: confirmLeave },
    ...(otherUser?.handle ? safetyActions : []),
  ];

  return (
    <Row gap="xs" style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <BackButton />
      <Touchable disabled={!navigationActions[0]} onPress={navigationActions[0]?.onPress} style={styles.summary}>
        <ConversationPicture conversation={conversation} size={42} />
        <Column isFlexible>
          <Row gap="xs">
            <Typography variant="subheading" numberOfLines={1}>
              {title}
            </Typography>
            {isMuted && <Icon name="bell-off" size={15} color={colors.muted} />}
          </Row>
          <Typography variant="caption" color={colors.muted} numberOfLines={1}>
            {describeConversation(conversation, now)}
          </Typography>
        </Column>
      </Touchable>
      <MenuButton title={title} actions={actions} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
});
