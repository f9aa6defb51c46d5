import { zodResolver } from '@hookform/resolvers/zod';
import { groupConversationSchema, MAX_CONVERSATION_TITLE_LENGTH } from '@tablemoot/schemas/chat';
import { useForm, useWatch } from 'react-hook-form';
import FriendPickerLayout from '../../components/chat/FriendPickerLayout';
import FormField from '../../components/form/FormField';
import TextField from '../../components/form/TextField';
import Button from '../../components/ui/Button';
import Typography from '../../components/ui/Typography';
import { useCreateGroupChat } from '../../hooks/chat/chatMutations';
import useOpenDirectChat from '../../hooks/chat/useOpenDirectChat';
import useFormSubmission from '../../hooks/useFormSubmission';
import { colors } from '../../styles/tokens';

function DirectChatFields({ userId }) {
  const openDirectChat = useOpenDirectChat({ replacesScreen: true });
  return (
    <>
      <Typography variant="caption" color={colors.muted} align="center">
        Pick one friend, or several for a group chat.
      </Typography>
      <Button
        label="Start chat"
        isDisabled={!userId}
        isBusy={openDirectChat.isPending}
        onPress={() => openDirectChat.mutate(userId)}
      />
    </>
  );
}

function GroupChatFields({ form, memberCount, onCreated }) {
  const createGroupChat = useCreateGroupChat();
  const submitForm = useFormSubmission({ form, mutation: createGroupChat, onSaved: onCreated });
  return (
    <>
      <FormField
        form={form}
        name="title"
        input={TextField}
        label="Chat name"
        placeholder="Friday crew"
        maxLength={MAX_CONVERSATION_TITLE_LENGTH}
      />
      <Button label={`Create chat for ${memberCount}`} isBusy={createGroupChat.isPending} onPress={submitForm} />
    </>
  );
}

export default function NewChatScreen({ navigation }) {
  const form = useForm({
    resolver: zodResolver(groupConversationSchema),
    defaultValues: { kind: 'group', title: '', userIds: [] },
  });
  const userIds = useWatch({ control: form.control, name: 'userIds' });

  return (
    <FriendPickerLayout
      title="New chat"
      selectedIds={userIds}
      onChange={(selectedIds) => form.setValue('userIds', selectedIds)}
    >
      {userIds.length > 1 ? (
        <GroupChatFields
          form={form}
          memberCount={userIds.length + 1}
          onCreated={({ id }) => navigation.replace('Conversation', { conversationId: id })}
        />
      ) : (
        <DirectChatFields userId={userIds[0]} />
      )}
    </FriendPickerLayout>
  );
}
