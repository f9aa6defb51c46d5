import { useState } from 'react';
import Button from '../ui/Button';

const COLLAPSED_ITEM_COUNT = 4;

/** The first few `items` of a detail screen's section, and a button that shows the rest. */
export default function CollapsedList({ items, renderItem }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  return (
    <>
      {shownItems.map(renderItem)}
      {shownItems.length < items.length && (
        <Button variant="link" label={`Show all ${items.length}`} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}
