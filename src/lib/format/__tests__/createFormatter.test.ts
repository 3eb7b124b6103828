import { createFormatter } from '../createFormatter';

const french = createFormatter('fr', 'metric');
const english = createFormatter('en', 'imperial');
const NOW = new Date(2027, 0, 9, 15, 50);

/** Expected texts write the no-break space as "_". */
const revealSpaces = (text: string) => text.replaceAll('\u00A0', '_');

describe('measures', () => {
  it.each([
    ['formatDistance', 0, '0,0_km', '0.0_mi'],
    ['formatDistance', 11_840, '11,8_km', '7.4_mi'],
    ['formatDistance', 99_960, '100_km', '62.1_mi'],
    ['formatDistance', 2_168_000, '2_168_km', '1,347_mi'],
    ['formatShortDistance', 5, '5_m', '16_ft'],
    ['formatShortDistance', 123, '120_m', '400_ft'],
    ['formatShortDistance', 998, '1_km', '0.6_mi'],
    ['formatShortDistance', 25_000, '25_km', '15.5_mi'],
    ['formatElevation', 1516.4, '1_516_m', '4,975_ft'],
    ['formatElevation', -12, '−12_m', '−39_ft'],
    ['formatElevation', -0.1, '0_m', '0_ft'],
    ['formatPace', 1000 / 1765, '29:25_/km', '47:20_/mi'],
    ['formatPace', 1000 / 359.7, '6:00_/km', '9:39_/mi'],
    ['formatPace', 0, '—', '—'],
    ['formatSpeed', 5.1, '18,4_km/h', '11.4_mph'],
    ['formatSpeed', NaN, '—', '—'],
    ['formatSize', 0, '0_Mo', '0_MB'],
    ['formatSize', 120, '1_Ko', '1_KB'],
    ['formatSize', 999_900, '1_Mo', '1_MB'],
    ['formatSize', 24_300_000, '24_Mo', '24_MB'],
    ['formatSize', 999_900_000, '1_Go', '1_GB'],
    ['formatSize', 14_200_000_000, '14,2_Go', '14.2_GB'],
    ['formatArea', 24_200_000, '24_km²', '9.3_mi²'],
    ['formatPercent', 0.634, '63_%', '63%'],
    ['formatPercent', -0.04, '−4_%', '−4%'],
  ] as const)(
    '%s(%d) is %s in French and %s in imperial English',
    (method, input, ...expectedTexts) => {
      const texts = [french, english].map((formatter) =>
        revealSpaces(formatter[method](input).text),
      );

      expect(texts).toEqual(expectedTexts);
    },
  );

  it('separates the value from its unit', () => {
    expect(french.formatDistance(11_840)).toMatchObject({ value: '11,8', unit: 'km' });
  });

  it('chooses units independently of the language', () => {
    expect(createFormatter('fr', 'imperial').formatDistance(11_840)).toMatchObject({
      value: '7,4',
      unit: 'mi',
    });
  });

  it('shows an unknown elevation as a dash without a unit', () => {
    expect(french.formatElevation(null)).toEqual({ value: '—', unit: '', text: '—' });
  });
});

describe('texts', () => {
  it.each([
    ['formatClimb', 1516, 'D+_1_516_m', '+4,974_ft'],
    ['formatDuration', 2700, '45_min', '45_min'],
    ['formatDuration', 3590, '1_h', '1_h'],
    ['formatDuration', 21_900, '6_h_05', '6h_05m'],
    ['formatClockDuration', 8.9, '0:08', '0:08'],
    ['formatClockDuration', 5648, '1:34:08', '1:34:08'],
    ['formatClockDuration', 93_600, '26:00:00', '26:00:00'],
    ['formatDirection', 44, 'au nord-est', 'to the north-east'],
    ['formatDirection', 350, 'au nord', 'to the north'],
    ['formatDirection', -90, 'à l’ouest', 'to the west'],
    ['formatDate', NOW.getTime(), '9_janv. 2027', '9_Jan 2027'],
    ['formatLongDate', NOW.getTime(), 'samedi 9_janvier', 'Saturday 9_January'],
    ['formatTimeOfDay', NOW.getTime(), '15_h_50', '15:50'],
  ] as const)(
    '%s(%d) is %s in French and %s in imperial English',
    (method, input, ...expectedTexts) => {
      const texts = [french, english].map((formatter) => revealSpaces(formatter[method](input)));

      expect(texts).toEqual(expectedTexts);
    },
  );

  it('writes the first day of a French month as an ordinal', () => {
    expect(revealSpaces(french.formatDate(new Date(2027, 7, 1)))).toBe('1er_août 2027');
  });
});

describe('formatRelativeDate', () => {
  it.each([
    ['2027-01-09T16:30', 'à l’instant'],
    ['2027-01-09T15:49:30', 'à l’instant'],
    ['2027-01-09T15:45', 'il y a 5_min'],
    ['2027-01-09T08:00', 'il y a 7_h'],
    ['2027-01-08T23:00', 'hier'],
    ['2027-01-06T12:00', 'il y a 3_jours'],
    ['2027-01-02T12:00', 'le 2_janv.'],
    ['2026-12-24T12:00', 'le 24_déc. 2026'],
  ])('formats %s as "%s"', (localDate, expectedText) => {
    expect(revealSpaces(french.formatRelativeDate(localDate, NOW))).toBe(expectedText);
  });
});
