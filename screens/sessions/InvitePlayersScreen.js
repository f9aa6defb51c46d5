import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import SwitchRow from '../../components/form/SwitchRow';
import FriendPicker from '../../components/friends/FriendPicker';
import Footer from '../../components/layout/Footer';
import QueryScreen from '../../components/layout/QueryScreen';
import Screen from '../../components/layout/Screen';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import ListRow from '../../components/ui/ListRow';
import { useInviteToSession } from '../../hooks/sessions/sessionMutations';
import useSession from '../../hooks/sessions/useSession';
import { requestConfirmation } from '../../state/dialogStore';
import { showToast } from '../../state/toastStore';
import { colors, spacing } from '../../styles/tokens';
import { formatCount } from '../../utils/text';

const TITLE = 'Invite players';

function InvitationPicker({ session }) {
  const navigation = useNavigation();
  const [userIds, setUserIds] = useState([]);
  const [coversSeries, setCoversSeries] = useState(false);
  const scope = coversSeries ? 'series' : 'single';
  const hasOtherDates = session.otherDates.length > 0;
  const inviteToSession = useInviteToSession(session.id, {
    onSuccess() {
      showToast('Invitations sent');
      navigation.goBack();
    },
  });

  async function confirmGroupInvitation() {
    const audience = session.visibility === 'friends' ? 'Your friends' : 'All members';
    const message = `${audience} in ${session.groupName} will be invited. An invitation holds no seat.`;
    if (await requestConfirmation({ title: 'Invite all members?', message, confirmLabel: 'Invite' })) {
      inviteToSession.mutate({ groupId: session.groupId, scope });
    }
  }

  return (
    <Screen title={TITLE}>
      {(hasOtherDates || session.canInviteGroup) && (
        <Card style={styles.options}>
          {hasOtherDates && (
            <SwitchRow
              label="Invite to every date"
              description="They accept each date on its own"
              value={coversSeries}
              onChange={setCoversSeries}
            />
          )}
          {session.canInviteGroup && (
            <ListRow
              icon="account-group"
              iconColor={colors.info}
              title="Invite all members"
              subtitle={session.groupName}
              onPress={confirmGroupInvitation}
            />
          )}
        </Card>
      )}
      <FriendPicker
        selectedIds={userIds}
        onChange={setUserIds}
        excludedIds={coversSeries ? [] : session.attendees.map(({ user }) => user.id)}
      />
      <Footer>
        <Button
          variant="commit"
          label={userIds.length > 0 ? `Invite ${formatCount(userIds.length, 'friend')}` : 'Choose friends to invite'}
          isDisabled={userIds.length === 0}
          isBusy={inviteToSession.isPending}
          onPress={() => inviteToSession.mutate({ userIds, scope })}
        />
      </Footer>
    </Screen>
  );
}

export default function InvitePlayersScreen({ route }) {
  const sessionQuery = useSession(route.params.sessionId);
  return (
    <QueryScreen query={sessionQuery} title={TITLE}>
      {(session) => <InvitationPicker session={session} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: spacing.lg, marginVertical: spacing.sm, paddingVertical: spacing.md },
});
