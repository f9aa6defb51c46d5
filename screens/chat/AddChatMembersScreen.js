import { useState } from 'react';
import FriendPickerLayout from '../../components/chat/FriendPickerLayout';
import QueryScreen from '../../components/layout/QueryScreen';
import Button from '../../components/ui/Button';
import { useAddMembers } from '../../hooks/chat/chatMutations';
import useMembers from '../../hooks/chat/useMembers';
import { formatCount } from '../../utils/text';

const TITLE = 'Add friends';

export default function AddChatMembersScreen({ navigation, route }) {
  const { conversationId } = route.params;
  const [userIds, setUserIds] = useState([]);
  const membersQuery = useMembers(conversationId);
  const addMembers = useAddMembers(conversationId);

  return (
    <QueryScreen query={membersQuery} title={TITLE}>
      {({ items: members }) => (
        <FriendPickerLayout
          title={TITLE}
          selectedIds={userIds}
          onChange={setUserIds}
          excludedIds={members.map((member) => member.user.id)}
        >
          <Button
            label={userIds.length > 0 ? `Add ${formatCount(userIds.length, 'friend')}` : 'Choose who to add'}
            isDisabled={userIds.length === 0}
            isBusy={addMembers.isPending}
            onPress={() => addMembers.mutate({ userIds }, { onSuccess: () => navigation.goBack() })}
          />
        </FriendPickerLayout>
      )}
    </QueryScreen>
  );
}
