const HASH_MODULUS = 2 ** 31 - 1;

/** Picks the same element of `values` for the same `seed`, ignoring case and surrounding white space. */
export function pickBySeed(values, seed) {
  const characters = [...seed.trim().toLowerCase()];
  const hash = characters.reduce((sum, character) => (sum * 131 + character.codePointAt(0)) % HASH_MODULUS, 7);
  return values[hash % values.length];
}
