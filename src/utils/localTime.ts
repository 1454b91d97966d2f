const MS_PER_MINUTE = 60_000;
/** The largest UTC offset that a stored time can have, in either direction. */
export const MAX_OFFSET_MINUTES = 18 * 60;

/** Minutes that the device's zone is ahead of UTC at `date`. */
export function getDeviceOffsetMinutes(date: Date): number {
  return 0 - date.getTimezoneOffset();
}

/** A Date whose UTC fields read as the wall clock at `offsetMinutes`. */
export function toWallClockDate(isoTime: string, offsetMinutes: number): Date {
  return new Date(Date.parse(isoTime) + offsetMinutes * MS_PER_MINUTE);
}

/** The inverse of `toWallClockDate`. */
export function fromWallClockDate(wallClockDate: Date, offsetMinutes: number): string {
  return new Date(wallClockDate.getTime() - offsetMinutes * MS_PER_MINUTE).toISOString();
}

/** YYYY-MM-DD at `offsetMinutes`. */
export function getLocalDate(isoTime: string, offsetMinutes: number): string {
  return toWallClockDate(isoTime, offsetMinutes).toISOString().slice(0, 10);
}

/** YYYY-MM-DD in the device's zone. */
export function getDeviceDate(date: Date): string {
  return getLocalDate(date.toISOString(), getDeviceOffsetMinutes(date));
}

/** "+10:00", "-03:30". */
export function formatUtcOffset(offsetMinutes: number): string {
  const magnitude = Math.abs(offsetMinutes);
  const hours = String(Math.trunc(magnitude / 60)).padStart(2, '0');
  const minutes = String(magnitude % 60).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}
