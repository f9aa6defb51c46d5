import { Pressable, StyleSheet } from 'react-native';
import { colors, radii, spacing, withOpacity } from '../../styles/tokens';
import Typography from '../ui/Typography';
import LinkedText from './LinkedText';
import MessagePhoto from './MessagePhoto';

const TAIL_RADIUS = 6;
const LONG_PRESS_ACTIONS = [{ name: 'longpress', label: 'Message options' }];

/** A press opens a photo, or a text's options. A long press always opens the options. */
export default function MessageBubble({ message, entry, isOwn, senderName, isGroupStart, onOpenMenu, onOpenPhoto }) {
  const text = entry?.text ?? message.text;
  const isPhoto = !text;

  return (
    <Pressable
      role={isPhoto ? 'button' : undefined}
      aria-label={isPhoto ? `Photo from ${isOwn ? 'you' : message.sender.displayName}` : undefined}
      accessibilityActions={LONG_PRESS_ACTIONS}
      onAccessibilityAction={onOpenMenu}
      onPress={isPhoto ? onOpenPhoto : onOpenMenu}
      onLongPress={onOpenMenu}
      style={({ pressed }) => [
        styles.bubble,
        isOwn ? styles.own : styles.other,
        !isGroupStart && (isOwn ? styles.ownContinuation : styles.otherContinuation),
        isPhoto && styles.photo,
        entry && styles.unsent,
        pressed && styles.pressed,
      ]}
    >
      {Boolean(senderName) && (
        <Typography variant="tag" color={colors.heading} numberOfLines={1} style={isPhoto && styles.photoSender}>
          {senderName}
        </Typography>
      )}
      {isPhoto ? (
        <MessagePhoto message={message} />
      ) : (
        <LinkedText
          text={text}
          color={entry ? colors.secondary : colors.text}
          linkColor={isOwn ? colors.text : colors.link}
        />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  own: { backgroundColor: colors.selected, borderBottomRightRadius: TAIL_RADIUS },
  other: { backgroundColor: colors.card, borderBottomLeftRadius: TAIL_RADIUS },
  ownContinuation: { borderTopRightRadius: TAIL_RADIUS },
  otherContinuation: { borderTopLeftRadius: TAIL_RADIUS },
  photo: { paddingHorizontal: 3, paddingVertical: 3 },
  photoSender: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  unsent: { backgroundColor: withOpacity(colors.selected, 0.6) },
  pressed: { opacity: 0.75 },
});
