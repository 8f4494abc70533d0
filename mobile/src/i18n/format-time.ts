import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { t } from 'i18next';

const DAY_MS = 24 * 60 * 60 * 1000;

const FORMATS = {
  time: { hour: 'numeric', minute: '2-digit' },
  timeWithZone: { hour: 'numeric', minute: '2-digit', timeZoneName: 'short' },
  weekday: { weekday: 'short' },
  monthDay: { month: 'short', day: 'numeric' },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Creating a formatter is slow on Hermes. */
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function formatDate(
  date: Date,
  formatName: keyof typeof FORMATS,
  timeZone?: string | null,
): string {
  const cacheKey = `${formatName}:${timeZone}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat('en-US', { ...FORMATS[formatName], timeZone: timeZone ?? undefined });
  formatterCache.set(cacheKey, formatter);
  return formatter.format(date);
}

function isSameDay(first: Date, second: Date, timeZone?: string | null): boolean {
  return formatDate(first, 'date', timeZone) === formatDate(second, 'date', timeZone);
}

/** "6:41 AM", with the zone's abbreviation when `timeZone` differs from the phone's. */
function formatClockTime(date: Date, timeZone?: string | null): string {
  const phoneTime = formatDate(date, 'time');
  const clockTime =
    formatDate(date, 'time', timeZone) === phoneTime
      ? phoneTime
      : formatDate(date, 'timeWithZone', timeZone);
  // No-break spaces keep "PM" on the line of its digits.
  return clockTime.replace(/\s/g, '\u00A0');
}

/** "6:41 AM" today, "Tue 7:00 PM" within a week, otherwise "Jan 3, 7:00 PM". */
export function formatTime(time: string | number, now: Date, timeZone?: string | null): string {
  const date = new Date(time);
  const clockTime = formatClockTime(date, timeZone);
  if (isSameDay(date, now, timeZone)) return clockTime;
  return Math.abs(date.getTime() - now.getTime()) < 6 * DAY_MS
    ? `${formatDate(date, 'weekday', timeZone)} ${clockTime}`
    : `${formatDate(date, 'monthDay', timeZone)}, ${clockTime}`;
}

/** As `formatTime`, with "today" written out. */
export function formatDayAndTime(
  time: string | number,
  now: Date,
  timeZone?: string | null,
): string {
  const formattedTime = formatTime(time, now, timeZone);
  return isSameDay(new Date(time), now, timeZone)
    ? t('common.time.today', { time: formattedTime })
    : formattedTime;
}

/** "just now", "4 min ago", "2 hr ago", "Yesterday" or a date. */
export function formatRelativeTime(time: string | number, now: Date): string {
  const date = new Date(time);
  const minuteCount = differenceInMinutes(now, date);
  if (minuteCount < 1) return t('common.time.justNow');
  if (minuteCount < 60) return t('common.time.minutesAgo', { count: minuteCount });
  if (minuteCount < 24 * 60) {
    return t('common.time.hoursAgo', { count: Math.floor(minuteCount / 60) });
  }
  if (isSameDay(date, new Date(now.getTime() - DAY_MS))) return t('common.time.yesterday');
  return formatDate(date, date.getFullYear() === now.getFullYear() ? 'monthDay' : 'date');
}
