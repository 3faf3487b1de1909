const normalizeText = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

/** Tests for a substring, ignoring case, accents, character width and surrounding spaces. */
export const includesSearchText = (text, searchText) =>
  normalizeText(text).includes(normalizeText(searchText));
