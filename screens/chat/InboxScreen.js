import InboxRow from '../../components/chat/InboxRow';
import TabScreen from '../../components/layout/TabScreen';
import EmptyState from '../../components/ui/EmptyState';
import IconButton from '../../components/ui/IconButton';
import QueryList from '../../components/ui/QueryList';
import Skeleton from '../../components/ui/Skeleton';
import useInbox from '../../hooks/chat/useInbox';

const SKELETON_HEIGHTS = [78, 78, 78, 78, 78];

export default function InboxScreen({ navigation }) {
  const inboxQuery = useInbox();
  const openNewChat = () => navigation.navigate('NewChat');

  return (
    <TabScreen
      title="Inbox"
      createButton={<IconButton icon="square-edit-outline" label="New chat" variant="filled" onPress={openNewChat} />}
    >
      <QueryList
        query={inboxQuery}
        renderRow={(conversation) => <InboxRow conversation={conversation} />}
        skeleton={<Skeleton heights={SKELETON_HEIGHTS} />}
        emptyState={
          <EmptyState
            icon="forum"
            title="No chats yet"
            message="Message a friend, or join a session to talk with its table."
            action={{ label: 'Start a chat', onPress: openNewChat }}
            secondaryAction={{ label: 'Find players nearby', onPress: () => navigation.navigate('Discover') }}
          />
        }
      />
    </TabScreen>
  );
}
