import { useState } from 'react';
import ActionSheet from './ActionSheet';
import IconButton from './IconButton';

/** An icon button that opens an `ActionSheet`. It renders nothing when no action applies. */
export default function MenuButton({ title, actions, icon = 'dots-horizontal', label = 'More options', variant }) {
  const [isOpen, setIsOpen] = useState(false);
  if (!actions.some(Boolean)) {
    return null;
  }
  return (
    <>
      <IconButton icon={icon} label={label} variant={variant} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
