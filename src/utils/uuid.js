const createHexDigits = (length) =>
  Array.from({ length }, () => Math.floor(Math.random() * 16).toString(16)).join('');

/** Returns a version 4 UUID. Not for secrets: Hermes has no cryptographic random source. */
export const createUuid = () =>
  [
    createHexDigits(8),
    createHexDigits(4),
    `4${createHexDigits(3)}`,
    `8${createHexDigits(3)}`,
    createHexDigits(12),
  ].join('-');
