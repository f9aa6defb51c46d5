import { toSearchKey, toSearchWords } from './searchKey.js';

// The town is looked for among the last words only, which bounds the work for a long query.
const MAX_WORD_COUNT_AFTER_STREET = 9;
const MIN_TYPO_LENGTH = 4;
const MAX_TYPO_LENGTH = 20;
const COMMA_PATTERN = /[,，、]/;
const TYPO_ALPHABET = [...'abcdefghijklmnopqrstuvwxyz '];

const hasDigit = (text) => /\d/.test(text);

/** Words with digits are postcodes, which the place data lacks. Dots are dropped so that "D.C." is one word. */
function parseQualifierWords(text) {
  return toSearchWords(text.replaceAll('.', '')).filter((word) => !hasDigit(word));
}

/** Every way to split `query` into a street, a place name and a qualifier. A name never spans a comma. */
export function parseQuery(query) {
  const words = [...query.matchAll(/[^\s,，、]+/g)];
  const terms = [];
  for (let start = Math.max(0, words.length - MAX_WORD_COUNT_AFTER_STREET); start < words.length; start += 1) {
    const nameOffset = words[start].index;
    const leadingText = query.slice(0, nameOffset).trim();
    const hasClearStart = leadingText === '' || COMMA_PATTERN.test(leadingText.at(-1));
    for (const lastWord of words.slice(start)) {
      const qualifierOffset = lastWord.index + lastWord[0].length;
      const name = query.slice(nameOffset, qualifierOffset);
      const searchKey = toSearchKey(name);
      if (/\p{L}/u.test(searchKey) && !COMMA_PATTERN.test(name)) {
        const qualifierWords = parseQualifierWords(query.slice(qualifierOffset));
        terms.push({
          street: leadingText.replace(/[\s,，、]+$/, '') || null,
          streetWordCount: start,
          searchKey,
          qualifierWords,
          // Otherwise the "St" of "Main St, Los Angeles" would complete to Studio City, in Los Angeles County.
          allowsPrefix: hasClearStart || qualifierWords.length === 0,
        });
      }
    }
  }
  return terms;
}

/** The strings that one deletion, transposition, substitution or insertion makes of `text`. */
function listSingleEdits(text) {
  const edits = new Set();
  for (let index = 0; index <= text.length; index += 1) {
    const head = text.slice(0, index);
    const tail = text.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of TYPO_ALPHABET) {
      edits.add(head + letter + tail.slice(1));
      edits.add(head + letter + tail);
    }
  }
  return [...edits];
}

/** The terms that differ from `term` by one typo. Only Latin names that may also be a prefix are corrected. */
export function listTypoCorrections(term) {
  const { searchKey } = term;
  const hasCorrectableLength = searchKey.length >= MIN_TYPO_LENGTH && searchKey.length <= MAX_TYPO_LENGTH;
  if (!term.allowsPrefix || !hasCorrectableLength || !/^[a-z ]+$/.test(searchKey)) {
    return [];
  }
  return listSingleEdits(searchKey).map((correction) => ({ ...term, searchKey: correction, allowsPrefix: false }));
}
