import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import useBottomInset from '../../hooks/useBottomInset';
import { colors, spacing } from '../../styles/tokens';
import Button from './Button';
import QueryBoundary from './QueryBoundary';
import QueryRefreshControl from './QueryRefreshControl';
import SectionHeading from './SectionHeading';

/** Groups `items` for `getRows`: puts a `{heading}` row wherever `getHeading(item, index)` changes. */
export function insertHeadings(items, getHeading) {
  const headings = items.map(getHeading);
  return items.flatMap((item, index) =>
    headings[index] === headings[index - 1] ? [item] : [{ id: `heading:${index}`, heading: headings[index] }, item],
  );
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

function PageFooter({ query }) {
  if (query.isFetchNextPageError) {
    return <Button variant="link" label="Load more" onPress={() => query.fetchNextPage()} />;
  }
  return query.isFetchingNextPage && <ActivityIndicator color={colors.link} style={styles.spinner} />;
}

/**
 * A virtualised list of a query's `{items}`, with every state, pull to refresh, and paging for a paged query.
 * `getRows(data)` may reshape the items; `renderRow(row, index)` renders all rows but headings.
 */
export default function QueryList({
  query,
  getRows = (data) => data.items,
  renderRow,
  header,
  emptyState,
  skeleton,
  ...listProps
}) {
  const bottomInset = useBottomInset();
  const refreshControl = <QueryRefreshControl query={query} />;

  function renderList(rows) {
    if (rows.length === 0) {
      return (
        <ScrollView
          refreshControl={refreshControl}
          contentContainerStyle={styles.empty}
          keyboardShouldPersistTaps="handled"
        >
          <View style={styles.emptyHeader}>{header}</View>
          {emptyState}
        </ScrollView>
      );
    }
    return (
      <FlashList
        data={rows}
        renderItem={({ item, index }) =>
          item.heading ? <SectionHeading title={item.heading} style={styles.heading} /> : renderRow(item, index)
        }
        keyExtractor={(row) => row.id}
        getItemType={(row) => (row.heading ? 'heading' : row.kind)}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={header}
        ListFooterComponent={<PageFooter query={query} />}
        onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
        refreshControl={refreshControl}
        // The default would keep a row that is inserted at the top out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ ...styles.content, paddingBottom: bottomInset + spacing.xl }}
        {...listProps}
      />
    );
  }

  return (
    <QueryBoundary query={query} skeleton={skeleton}>
      {(data) => renderList(getRows(data))}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  empty: { flexGrow: 1 },
  emptyHeader: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  heading: { paddingTop: spacing.sm },
  separator: { height: spacing.md - 2 },
  spinner: { padding: spacing.lg },
});
