import { applyItemEdit, getCollectionRows } from '../../../utils/collectionItems';

const NOW = new Date('2027-03-01T12:00:00Z');
const ITEMS = [
  { id: '1', name: 'Azul', gameType: 'board', addedAt: '2026-01-01T00:00:00.000Z' },
  { id: '2', name: 'MÖRK BORG', gameType: 'roleplaying', note: 'Lent to Łucja' },
  { id: '3', name: 'Root', gameType: 'board' },
];

const listRowTitles = (filters) => getCollectionRows(ITEMS, filters).map((row) => row.heading ?? row.name);

test('groups items by type under a heading with the count', () => {
  expect(listRowTitles({ searchText: '' })).toEqual(['Board · 2', 'Azul', 'Root', 'Role-playing · 1', 'MÖRK BORG']);
});

test.each(['mork', 'lucja'])('finds "%s" in a name or note, ignoring case and accents', (searchText) => {
  expect(listRowTitles({ searchText })).toEqual(['Role-playing · 1', 'MÖRK BORG']);
});

test('inserts a new item in name order', () => {
  const items = applyItemEdit(ITEMS, { itemId: '4', fields: { name: 'chess' }, now: NOW });

  expect(items.map(({ name }) => name)).toEqual(['Azul', 'chess', 'MÖRK BORG', 'Root']);
});

test('keeps addedAt when an item is renamed', () => {
  const items = applyItemEdit(ITEMS, { itemId: '1', fields: { name: 'Wingspan' }, now: NOW });

  expect(items.at(-1)).toEqual({ id: '1', name: 'Wingspan', addedAt: ITEMS[0].addedAt });
});
