import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useJoinGroup, useLeaveGroup } from '../../hooks/groups/groupMutations';
import { spacing } from '../../styles/tokens';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Row from '../ui/Row';

function MemberActions({ group }) {
  const navigation = useNavigation();
  return (
    <Row gap="md">
      <Button
        label="Group chat"
        onPress={() => navigation.push('Conversation', { conversationId: group.chatId })}
        style={styles.halfButton}
      />
      <Button
        label="Post a session"
        variant="secondary"
        onPress={() => navigation.push('HostSession', { groupId: group.id })}
        style={styles.halfButton}
      />
    </Row>
  );
}

function JoinButton({ group }) {
  const joinGroup = useJoinGroup(group.id);
  return (
    <Button
      variant="commit"
      label={group.requiresApproval ? 'Request to join' : 'Join'}
      isBusy={joinGroup.isPending}
      onPress={() => joinGroup.mutate()}
    />
  );
}

function PendingRequest({ group }) {
  const leaveGroup = useLeaveGroup(group.id);
  return (
    <Column gap="sm">
      <Banner icon="timer-sand" message="Your request is with the organisers." />
      <Button
        variant="secondary"
        label="Withdraw request"
        isBusy={leaveGroup.isPending}
        onPress={() => leaveGroup.mutate()}
      />
    </Column>
  );
}

/** The page's main buttons, which follow the viewer's membership. */
export default function GroupActions({ group }) {
  if (group.viewerState === 'active') {
    return <MemberActions group={group} />;
  }
  return group.canJoin ? <JoinButton group={group} /> : <PendingRequest group={group} />;
}

const styles = StyleSheet.create({
  halfButton: { flex: 1, paddingHorizontal: spacing.sm },
});
