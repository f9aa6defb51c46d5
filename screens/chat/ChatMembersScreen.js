import Footer from '../../components/layout/Footer';
import Screen from '../../components/layout/Screen';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import QueryList, { insertHeadings } from '../../components/ui/QueryList';
import UserRow from '../../components/ui/UserRow';
import useConversation from '../../hooks/chat/useConversation';
import useMembers from '../../hooks/chat/useMembers';
import { formatCount } from '../../utils/text';

export default function ChatMembersScreen({ navigation, route }) {
  const { conversationId } = route.params;
  const { data: conversation } = useConversation(conversationId);
  const membersQuery = useMembers(conversationId);
  const heading = conversation ? formatCount(conversation.memberCount, 'member') : 'Members';

  return (
    <Screen title={conversation?.title}>
      <Column isFlexible>
        <QueryList
          query={membersQuery}
          getRows={({ items }) =>
            insertHeadings(
              items.map((member) => member.user),
              () => heading,
            )
          }
          renderRow={(user) => <UserRow user={user} />}
        />
      </Column>
      {conversation?.canAddMembers && (
        <Footer>
          <Button
            label="Add friends"
            icon="account-plus"
            onPress={() => navigation.push('AddChatMembers', { conversationId })}
          />
        </Footer>
      )}
    </Screen>
  );
}
