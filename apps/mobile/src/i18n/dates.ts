import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

import { i18n } from './instance';

// Every `time` and `now` below is in milliseconds since the Unix epoch.

const DAYS_PER_WEEK = 7;

const timeOfDayFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

/** "9:38" or "9:38 AM", as the phone's locale writes it. For message bubbles. */
export function formatTimeOfDay(time: number): string {
  return timeOfDayFormat.format(time);
}

/** "4 Jan", with the year if it is not the current one. */
export function formatDate(time: number, now = Date.now()): string {
  return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "Today", "Yesterday", a weekday within the last week, or the date. For day separators. */
export function formatDay(time: number, now = Date.now()): string {
  const ageInDays = differenceInCalendarDays(now, time);
  if (ageInDays === 0) return i18n.t('today');
  if (ageInDays === 1) return i18n.t('yesterday');
  if (ageInDays > 1 && ageInDays < DAYS_PER_WEEK) return format(time, 'EEEE');
  return formatDate(time, now);
}

/** The time of day for today, and the day otherwise. For list rows. */
export function formatListTime(time: number, now = Date.now()): string {
  return isSameDay(time, now) ? formatTimeOfDay(time) : formatDay(time, now);
}

/** "Today at 9:38" or "4 Jan at 9:38". */
export function formatDayAndTime(time: number, now = Date.now()): string {
  return i18n.t('dayAndTime', { day: formatDay(time, now), time: formatTimeOfDay(time) });
}
