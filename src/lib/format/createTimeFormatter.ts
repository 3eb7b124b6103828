import { minutesInHour, secondsInHour, secondsInMinute, daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import type { TFunction } from 'i18next';

import type { Language } from '@/lib/i18n/languages';

/** A Date, an ISO 8601 string or epoch milliseconds. */
type DateInput = Date | string | number;

const DATE_LOCALES = { fr, en: enGB };

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "1:34:08", or "34:08" under one hour. */
export function formatClockDuration(durationS: number): string {
  const totalS = Math.max(0, Math.floor(durationS));
  const hours = Math.floor(totalS / secondsInHour);
  const minutes = Math.floor(totalS / secondsInMinute) % minutesInHour;
  const seconds = padTwoDigits(totalS % secondsInMinute);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export function createTimeFormatter(t: TFunction<'format'>, language: Language) {
  const options = { locale: DATE_LOCALES[language] };

  /** "6 h 25", "2 h" or "45 min". */
  function formatDuration(durationS: number): string {
    const totalMinutes = Math.round(durationS / secondsInMinute);
    const hours = Math.floor(totalMinutes / minutesInHour);
    const minutes = totalMinutes % minutesInHour;
    if (hours === 0) return t('minutes', { minutes });
    if (minutes === 0) return t('hours', { hours });
    return t('hoursAndMinutes', { hours, minutes: padTwoDigits(minutes) });
  }

  /** "9 janv. 2027". */
  function formatDate(date: DateInput): string {
    return format(date, t('datePatterns.date'), options);
  }

  /** "3 janv.", with the year when it differs from that of `now`. */
  function formatShortDate(date: DateInput, now: DateInput = Date.now()): string {
    if (!isSameYear(date, now)) return formatDate(date);
    return format(date, t('datePatterns.dayAndMonth'), options);
  }

  /** "samedi 9 janvier". */
  function formatLongDate(date: DateInput): string {
    return format(date, t('datePatterns.weekdayAndDate'), options);
  }

  /** "15 h 50". */
  function formatTimeOfDay(date: DateInput): string {
    return format(date, t('datePatterns.timeOfDay'), options);
  }

  /** "il y a 5 min", "hier", then "le 3 janv." after a week. A future date reads as now. */
  function formatRelativeDate(date: DateInput, now: DateInput = Date.now()): string {
    const minuteCount = differenceInMinutes(now, date);
    const dayCount = differenceInCalendarDays(now, date);
    if (minuteCount < 1) return t('relative.now');
    if (minuteCount < minutesInHour) return t('relative.minutes', { count: minuteCount });
    if (dayCount === 0)
      return t('relative.hours', { count: Math.floor(minuteCount / minutesInHour) });
    if (dayCount === 1) return t('relative.yesterday');
    if (dayCount < daysInWeek) return t('relative.days', { count: dayCount });
    return t('relative.date', { date: formatShortDate(date, now) });
  }

  return {
    formatDuration,
    formatClockDuration,
    formatDate,
    formatShortDate,
    formatLongDate,
    formatTimeOfDay,
    formatRelativeDate,
  };
}
