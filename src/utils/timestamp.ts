// The server sends ISO timestamps with the workplace's UTC offset: "2027-01-13T09:10:04+09:00".

const MS_PER_MINUTE = 60_000;

/** The timestamp of `instant` on a wall clock that is `utcOffsetMinutes` ahead of UTC. */
export function createTimestamp(instant: Date | number, utcOffsetMinutes: number): string {
  const wallClock = new Date(Number(instant) + utcOffsetMinutes * MS_PER_MINUTE);
  const offset = new Date(Math.abs(utcOffsetMinutes) * MS_PER_MINUTE).toISOString().slice(11, 16);
  return `${wallClock.toISOString().slice(0, 19)}${utcOffsetMinutes < 0 ? "-" : "+"}${offset}`;
}

/** The same instant on the phone's wall clock, for what belongs to no workplace. */
export function convertToPhoneTimestamp(timestamp: string): string {
  const instant = new Date(timestamp);
  return createTimestamp(instant, -instant.getTimezoneOffset());
}

/** A `Date` whose UTC fields are the wall-clock values of `timestamp`, ignoring its offset. */
export function parseWallClock(timestamp: string): Date {
  return new Date(`${timestamp.replace(/(\.\d+)?(Z|[+-]\d\d:\d\d)?$/, "")}Z`);
}

export function getUtcOffsetMinutes(timestamp: string): number {
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d):(\d\d)$/.exec(timestamp) ?? [];
  return (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** The date at `now` on a wall clock that is `utcOffsetMinutes` ahead of UTC. */
export function getToday(utcOffsetMinutes: number, now: Date | number = Date.now()): string {
  return createTimestamp(now, utcOffsetMinutes).slice(0, 10);
}

/** Whole elapsed minutes, rounded down like a shift's. Both timestamps must have an offset. */
export function countMinutesBetween(start: string, end: string): number {
  return Math.floor((Date.parse(end) - Date.parse(start)) / MS_PER_MINUTE);
}
