import i18n from '../../i18n';

const NO_VALUE = '–';

const formatValue = (value, options) =>
  value === null ? NO_VALUE : new Intl.NumberFormat(i18n.language, options).format(value);

/** Formats with at most one decimal. A null `value`, from a zero denominator, is a dash. */
export const formatNumber = (value) => formatValue(value, { maximumFractionDigits: 1 });

/** Formats a `rate` from 0 to 1 as a whole percentage. A null `rate` is a dash. */
export const formatRate = (rate) => formatValue(rate, { style: 'percent' });
