/** Returns the digits of `text`, full-width ones included, as an integer, or null without digits. */
export const parseInteger = (text) => {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  return digits === '' ? null : Number(digits);
};
