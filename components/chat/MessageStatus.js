import { StyleSheet } from 'react-native';
import useIsOnline from '../../hooks/useIsOnline';
import { retryEntry } from '../../services/outbox';
import { showToast } from '../../state/toastStore';
import { colors, spacing } from '../../styles/tokens';
import { joinParts } from '../../utils/text';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import Typography from '../ui/Typography';
import { formatMessageTime } from './chatLabels';

function StatusText({ children }) {
  return (
    <Typography variant="caption" color={colors.muted}>
      {children}
    </Typography>
  );
}

/** The retry tag while `entry` is queued offline or has failed. A refused entry opens its options instead. */
function UnsentStatus({ entry, isGroupEnd, onOpenMenu }) {
  const isOnline = useIsOnline();
  if (isOnline && entry.status === 'pending') {
    return isGroupEnd && <StatusText>Sending…</StatusText>;
  }

  const isRefused = entry.status === 'refused';
  const color = isRefused ? colors.danger : colors.notice;
  const retryNow = () => (isOnline ? retryEntry(entry.id) : showToast("You're offline", { tone: 'info' }));
  return (
    <Touchable hitSlop={spacing.md} onPress={isRefused ? onOpenMenu : retryNow} style={styles.retryTag}>
      <Icon name={isRefused ? 'alert-circle-outline' : 'refresh'} size={15} color={color} />
      <Typography variant="caption" color={color}>
        {joinParts(entry.kind === 'messageEdit' ? 'Edit not sent' : 'Not sent', 'Tap to retry')}
      </Typography>
    </Touchable>
  );
}

function describeReadState({ readerCount, isDirect }) {
  if (readerCount === 0) {
    return 'Sent';
  }
  return isDirect ? 'Read' : `Read by ${readerCount}`;
}

/** The line under a bubble. A group of bubbles shares the time and read state of its last one. */
export default function MessageStatus({ message, entry, isOwn, isGroupEnd, isDirect, readerCount, onOpenMenu }) {
  if (entry) {
    return <UnsentStatus entry={entry} isGroupEnd={isGroupEnd} onOpenMenu={onOpenMenu} />;
  }
  const label = joinParts(
    message.editedAt && 'Edited',
    isGroupEnd && formatMessageTime(message.createdAt),
    isGroupEnd && isOwn && describeReadState({ readerCount, isDirect }),
  );
  return Boolean(label) && <StatusText>{label}</StatusText>;
}

const styles = StyleSheet.create({
  retryTag: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 24 },
});
