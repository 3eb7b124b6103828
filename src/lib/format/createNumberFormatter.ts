import type { TFunction } from 'i18next';

const MINUS_SIGN = '−';
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** Avoids `Intl.NumberFormat`: on Hermes its separators come from the OS and vary by version. */
export function createNumberFormatter(t: TFunction<'format'>) {
  const decimalSeparator = t('decimalSeparator');
  const groupSeparator = t('groupSeparator');

  function formatNumber(value: number, fractionDigits = 0): string {
    const magnitude = Math.abs(value).toFixed(fractionDigits);
    const [integerPart = '', fractionPart] = magnitude.split('.');
    const sign = value < 0 && Number(magnitude) > 0 ? MINUS_SIGN : '';
    const integerText = sign + integerPart.replace(THOUSANDS_BOUNDARY, groupSeparator);
    return fractionPart ? integerText + decimalSeparator + fractionPart : integerText;
  }

  /** One decimal, omitted when it is zero. */
  function formatCompactNumber(value: number): string {
    return formatNumber(value, value.toFixed(1).endsWith('.0') ? 0 : 1);
  }

  return { formatNumber, formatCompactNumber };
}
