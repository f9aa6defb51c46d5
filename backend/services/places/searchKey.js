const ABBREVIATIONS = { saint: 'st', sankt: 'st', sainte: 'ste', mount: 'mt', fort: 'ft' };
const ABBREVIATED_WORD_PATTERN = new RegExp(`\\b(${Object.keys(ABBREVIATIONS).join('|')})(?= )`, 'g');

/** The comparison form of a place name: lower case, without accents or punctuation, with "Saint" as "st". */
export function toSearchKey(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʻʼ`]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim()
    .replace(ABBREVIATED_WORD_PATTERN, (word) => ABBREVIATIONS[word])
    .normalize('NFC');
}

export function toSearchWords(text) {
  return toSearchKey(text).split(' ').filter(Boolean);
}
