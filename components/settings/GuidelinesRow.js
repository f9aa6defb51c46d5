import { useState } from 'react';
import ListRow from '../ui/ListRow';
import GuidelinesSheet from './GuidelinesSheet';

export default function GuidelinesRow() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon="handshake" title="Community guidelines" onPress={() => setIsOpen(true)} />
      {isOpen && <GuidelinesSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
