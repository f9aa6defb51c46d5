import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import useNow from '../../hooks/useNow';
import { colors, spacing } from '../../styles/tokens';
import Avatar from '../ui/Avatar';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import Typography from '../ui/Typography';
import { formatMessageDay } from './chatLabels';
import MessageBubble from './MessageBubble';
import MessageStatus from './MessageStatus';

const AVATAR_SIZE = 30;

function DaySeparator({ instant }) {
  const now = useNow();
  return (
    <Typography role="heading" variant="caption" color={colors.muted} align="center" style={styles.day}>
      {formatMessageDay(instant, now)}
    </Typography>
  );
}

function SenderAvatar({ user }) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={user.displayName}
      hitSlop={spacing.sm}
      disabled={!user.handle}
      onPress={() => navigation.push('UserProfile', { userId: user.id })}
    >
      <Avatar user={user} size={AVATAR_SIZE} />
    </Touchable>
  );
}

function RemovedMessage() {
  return (
    <Row gap="xs" style={styles.removed}>
      <Icon name="cancel" size={14} color={colors.muted} />
      <Typography variant="caption" color={colors.muted}>
        Message removed
      </Typography>
    </Row>
  );
}

/** Takes the fields of a row from `buildMessageRows`. `onOpenMenu` and `onOpenPhoto` must be stable. */
function MessageRow({ isDayStart, onOpenMenu, onOpenPhoto, ...row }) {
  const { message, entry, isOwn, isDirect, isGroupStart, isGroupEnd } = row;
  const showsSender = !isOwn && !isDirect;
  const openMenu = () => onOpenMenu({ message, entry, isOwn });

  return (
    <View style={[styles.row, isGroupStart && styles.groupStart]}>
      {isDayStart && <DaySeparator instant={message.createdAt} />}
      {message.isRemoved ? (
        <RemovedMessage />
      ) : (
        <>
          <Row style={[styles.line, isOwn && styles.ownLine]}>
            {showsSender && <View style={styles.avatar}>{isGroupEnd && <SenderAvatar user={message.sender} />}</View>}
            <MessageBubble
              {...row}
              senderName={showsSender && isGroupStart && message.sender.displayName}
              onOpenMenu={openMenu}
              onOpenPhoto={() => onOpenPhoto(message)}
            />
          </Row>
          <Row style={[styles.status, isOwn && styles.ownLine, showsSender && styles.indented]}>
            <MessageStatus {...row} onOpenMenu={openMenu} />
          </Row>
        </>
      )}
    </View>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingTop: 1 },
  groupStart: { paddingTop: spacing.sm },
  day: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  line: { alignItems: 'flex-end' },
  ownLine: { justifyContent: 'flex-end' },
  avatar: { width: AVATAR_SIZE },
  status: { paddingHorizontal: 2 },
  indented: { marginLeft: AVATAR_SIZE + spacing.sm },
  removed: { justifyContent: 'center', paddingVertical: spacing.xs },
});
