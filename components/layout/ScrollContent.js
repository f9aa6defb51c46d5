import { ScrollView, StyleSheet } from 'react-native';
import useBottomInset from '../../hooks/useBottomInset';
import { spacing } from '../../styles/tokens';
import QueryRefreshControl from '../ui/QueryRefreshControl';

/** A screen's scrolling body with the standard gutter and gaps. With `query`, it pulls to refresh. */
export default function ScrollContent({ query, children }) {
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      refreshControl={query && <QueryRefreshControl query={query} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xl }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.lg },
});
