import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import useMessageRows from '../../hooks/chat/useMessageRows';
import { colors, spacing } from '../../styles/tokens';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import IconButton from '../ui/IconButton';
import QueryBoundary from '../ui/QueryBoundary';
import Skeleton from '../ui/Skeleton';
import MessageMenu from './MessageMenu';
import MessageRow from './MessageRow';
import PhotoViewer from './PhotoViewer';

const SKELETON_HEIGHTS = [56, 40, 76, 40];
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };
const MAX_END_DISTANCE = 240;

const getRowKey = (row) => row.key;
const getRowType = ({ message }) => (message.text ? 'text' : 'photo');

function HistoryHeader({ olderMessages }) {
  return (
    <View style={styles.historyHeader}>
      {olderMessages.isError && (
        <Button variant="link" label="Load earlier messages" onPress={() => olderMessages.mutate()} />
      )}
      {olderMessages.isPending && <ActivityIndicator aria-label="Loading earlier messages" color={colors.link} />}
    </View>
  );
}

function NoMessagesState({ messagesQuery }) {
  return (
    <QueryBoundary query={messagesQuery} skeleton={<Skeleton heights={SKELETON_HEIGHTS} />}>
      {() => <EmptyState icon="hand-wave" title="No messages yet" message="Say hello, or sort out who brings what." />}
    </QueryBoundary>
  );
}

export default function MessageList({ conversation, onEdit }) {
  const { rows, messagesQuery, olderMessages, hasOlderMessages } = useMessageRows(conversation);
  const listRef = useRef(null);
  const [isNearEnd, setIsNearEnd] = useState(true);
  const [menuRow, setMenuRow] = useState(null);
  const [viewedMessage, setViewedMessage] = useState(null);
  const isDirect = conversation.kind === 'direct';
  const lastOwnKey = rows.at(-1)?.isOwn ? rows.at(-1).key : null;

  const scrollToEnd = useCallback(() => listRef.current?.scrollToEnd({ animated: false }), []);
  const renderRow = useCallback(
    ({ item: { key, ...row } }) => (
      <MessageRow {...row} isDirect={isDirect} onOpenMenu={setMenuRow} onOpenPhoto={setViewedMessage} />
    ),
    [isDirect],
  );

  // A message that the user sends comes into view, however far up they had scrolled.
  useEffect(() => {
    if (lastOwnKey) {
      scrollToEnd();
    }
  }, [lastOwnKey, scrollToEnd]);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    setIsNearEnd(contentSize.height - layoutMeasurement.height - contentOffset.y < MAX_END_DISTANCE);
  }

  if (rows.length === 0) {
    return (
      <View style={styles.container}>
        <NoMessagesState messagesQuery={messagesQuery} />
      </View>
    );
  }
  return (
    // The keyboard, a growing composer and the offline banner all shrink the list.
    <View style={styles.container} onLayout={() => isNearEnd && scrollToEnd()}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        ListHeaderComponent={hasOlderMessages ? <HistoryHeader olderMessages={olderMessages} /> : null}
        onStartReached={() => hasOlderMessages && !olderMessages.isPending && olderMessages.mutate()}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {!isNearEnd && (
        <IconButton
          icon="chevron-down"
          label="Jump to the latest message"
          variant="filled"
          onPress={scrollToEnd}
          style={styles.jumpButton}
        />
      )}
      {menuRow && <MessageMenu {...menuRow} onEdit={onEdit} onClose={() => setMenuRow(null)} />}
      {viewedMessage && <PhotoViewer message={viewedMessage} onClose={() => setViewedMessage(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  content: { paddingBottom: spacing.md },
  historyHeader: { height: 52, justifyContent: 'center' },
  jumpButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md, backgroundColor: colors.raised },
});
