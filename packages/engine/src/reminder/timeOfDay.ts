export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** Matches a 24-hour local time as `HH:mm`. */
export const TIME_OF_DAY_PATTERN = /^([01]\d|2[0-3]):([0-5]\d)$/;

export function parseTimeOfDay(text: string): TimeOfDay {
  const match = TIME_OF_DAY_PATTERN.exec(text);
  if (!match) throw new Error(`Time of day "${text}" does not match HH:mm.`);
  return { hour: Number(match[1]), minute: Number(match[2]) };
}

export function serializeTimeOfDay({ hour, minute }: TimeOfDay): string {
  return [hour, minute].map((part) => String(part).padStart(2, "0")).join(":");
}

/** Returns `time` on a fixed local date that has no daylight saving transition. */
export function convertTimeOfDayToDate({ hour, minute }: TimeOfDay): Date {
  return new Date(2024, 0, 15, hour, minute);
}
