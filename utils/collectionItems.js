import { GAME_TYPE_OPTIONS } from '../constants/gameTypes';

const SHELF_ITEM_COUNT = 10;

// Letters that Unicode decomposition leaves unchanged and the server's `unaccent` replaces.
const PLAIN_LETTERS = { ł: 'l', ø: 'o', đ: 'd', ß: 'ss', æ: 'ae', œ: 'oe' };

/** The form in which game names are compared: trimmed, in lower case and without accents. */
export function getNameKey(name) {
  return name
    .trim()
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđßæœ]/g, (letter) => PLAIN_LETTERS[letter]);
}

/** List rows for the `items` whose name or note contains `searchText`: a heading per type, then its items. */
export function getCollectionRows(items, { searchText, gameType }) {
  const searchKey = getNameKey(searchText);
  const isMatch = ({ name, note }) => [name, note].some((text) => text && getNameKey(text).includes(searchKey));
  const matches = searchKey ? items.filter(isMatch) : items;

  return GAME_TYPE_OPTIONS.filter(({ value }) => !gameType || value === gameType).flatMap(({ value, label }) => {
    const group = matches.filter((item) => item.gameType === value);
    return group.length > 0 ? [{ id: value, heading: `${label} · ${group.length.toLocaleString()}` }, ...group] : [];
  });
}

export function listLatestItems(items) {
  const sortedItems = [...items].sort((first, second) => Date.parse(second.addedAt) - Date.parse(first.addedAt));
  return sortedItems.slice(0, SHELF_ITEM_COUNT);
}

/** Returns `items` with the item `itemId` set to `fields`, in name order. Without `fields` the item is removed. */
export function applyItemEdit(items, { itemId, fields, now }) {
  const otherItems = items.filter(({ id }) => id !== itemId);
  if (!fields) {
    return otherItems;
  }
  const addedAt = items.find(({ id }) => id === itemId)?.addedAt ?? now.toISOString();
  const nameKey = getNameKey(fields.name);
  const nextIndex = otherItems.findIndex(({ name }) => getNameKey(name) > nameKey);
  otherItems.splice(nextIndex === -1 ? otherItems.length : nextIndex, 0, { ...fields, id: itemId, addedAt });
  return otherItems;
}
