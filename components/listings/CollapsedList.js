import { useState } from 'react';
import Button from '../ui/Button';

/** The first few `items` of a section, and a button that shows the rest. */
export default function CollapsedList({ items, renderItem, collapsedCount = 4 }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownItems = isExpanded ? items : items.slice(0, collapsedCount);
  return (
    <>
      {shownItems.map(renderItem)}
      {shownItems.length < items.length && (
        <Button variant="link" label={`Show all ${items.length}`} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}
