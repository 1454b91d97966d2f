import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

/** "Today", "Yesterday", "8 Jan" or "14 Dec 2026", in the device's zone. */
export function formatDay(isoTime: string, now = new Date()): string {
  const date = new Date(isoTime);
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(date, date.getFullYear() === now.getFullYear() ? 'd MMM' : 'd MMM yyyy');
}

export function formatTimeOfDay(isoTime: string): string {
  return format(new Date(isoTime), 'HH:mm');
}

/** "Today, 11:20". */
export function formatDayAndTime(isoTime: string): string {
  return `${formatDay(isoTime)}, ${formatTimeOfDay(isoTime)}`;
}

/** "8 s ago", "3 min ago", "2 h ago". */
export function formatAge(ageMs: number): string {
  const seconds = Math.max(0, Math.round(ageMs / 1000));
  if (seconds < 60) return `${seconds} s ago`;
  if (seconds < 3600) return `${Math.floor(seconds / 60)} min ago`;
  return `${Math.floor(seconds / 3600)} h ago`;
}
