import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import useNow from '../../hooks/useNow';
import useViewerId from '../../hooks/useViewerId';
import { useDraft } from '../../state/draftStore';
import { useOutboxStore } from '../../state/outboxStore';
import { colors, spacing } from '../../styles/tokens';
import { joinParts } from '../../utils/text';
import Card from '../ui/Card';
import Column from '../ui/Column';
import CountBadge from '../ui/CountBadge';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Typography from '../ui/Typography';
import { describeContent, describeLastMessage, formatInboxTime } from './chatLabels';
import ConversationPicture from './ConversationPicture';

/** An unsent message outranks a draft, which outranks the last message. */
function usePreview(conversation) {
  const accountId = useViewerId();
  const draft = useDraft(conversation.id);
  const unsentEntry = useOutboxStore((state) => state.entries.findLast((entry) => entry.queueKey === conversation.id));

  if (unsentEntry) {
    return { prefix: 'Not sent: ', text: describeContent(unsentEntry) };
  }
  return draft
    ? { prefix: 'Draft: ', text: draft }
    : { prefix: '', text: describeLastMessage(conversation, accountId) };
}

function InboxRow({ conversation }) {
  const navigation = useNavigation();
  const now = useNow();
  const { prefix, text } = usePreview(conversation);
  const { id, title, unreadCount, isMuted, lastMessage } = conversation;
  const isUnread = unreadCount > 0;
  const time = lastMessage && formatInboxTime(lastMessage.createdAt, now);

  return (
    <Card
      aria-label={joinParts(title, isUnread && `${unreadCount} unread`, isMuted && 'Muted', prefix + text, time)}
      onPress={() => navigation.push('Conversation', { conversationId: id })}
      style={[styles.card, isUnread && styles.unread]}
    >
      <ConversationPicture conversation={conversation} size={52} />
      <Column isFlexible gap="xs">
        <Row gap="xs">
          <Typography variant="subheading" numberOfLines={1}>
            {title}
          </Typography>
          {isMuted && <Icon name="bell-off" size={15} color={colors.muted} />}
          <Typography variant="caption" color={isUnread ? colors.link : colors.muted} style={styles.time}>
            {time}
          </Typography>
        </Row>
        <Row>
          <Typography color={isUnread ? colors.text : colors.muted} numberOfLines={1} style={styles.preview}>
            <Typography color={colors.notice}>{prefix}</Typography>
            {text}
          </Typography>
          <CountBadge count={unreadCount} style={{ backgroundColor: isMuted ? colors.track : colors.primary }} />
        </Row>
      </Column>
    </Card>
  );
}

export default memo(InboxRow);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  unread: { borderColor: colors.emphasisedBorder },
  time: { marginLeft: 'auto', paddingLeft: spacing.xs, flexShrink: 0 },
  preview: { flex: 1 },
});
