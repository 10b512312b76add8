import { TZDate } from '@date-fns/tz';

export interface PostingTime {
  postedAt: Date | null;
  postedDateOnly: boolean;
}

const UNKNOWN: PostingTime = { postedAt: null, postedDateOnly: false };
const MINUTE_MS = 60_000;
/** How far ahead of ours a publisher's clock may run. */
const CLOCK_SKEW_MS = 2 * MINUTE_MS;
/** Earlier dates are placeholders, such as the zero of a clock. */
const FIRST_YEAR = 1990;
const MAX_LENGTH = 100;

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const UNIVERSAL = ['z', 'ut', 'utc', 'gmt'];
/** Hours east of UTC. Names with several meanings, such as IST, are left out. */
const ZONE_HOURS = new Map(
  Object.entries({
    ...{ wet: 0, bst: 1, west: 1, cet: 1, cest: 2, eet: 2, eest: 3, msk: 3 },
    ...{ kst: 9, jst: 9, aest: 10, aedt: 11 },
    ...{ edt: -4, est: -5, cdt: -5, cst: -6, mdt: -6, mst: -7, pdt: -7, pst: -8 },
  }),
);

const WEEKDAY = /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?|\p{L}+,) ?/u;
const DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th)?`;
const MONTH = String.raw`(?<month>[a-z]{3,9})\.?`;
const CALENDARS = [
  String.raw`(?<year>\d{4})[-/.] ?(?<month>\d{1,2})[-/.] ?(?<day>\d{1,2})\.?`,
  String.raw`(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)`,
  String.raw`${DAY}[ -]${MONTH},?[ -](?<year>\d{4}|\d\d(?!:))`,
  String.raw`${MONTH} ${DAY},? (?<year>\d{4})`,
  String.raw`(?<either>\d{1,2})[-/.](?<other>\d{1,2})[-/.](?<year>\d{4})`,
].map((pattern) => new RegExp(`^${pattern}(?!\\d)(?<rest>.*)$`));
const CLOCK =
  /^(?:t|,? (?:at |- )?)(?<hour>\d{1,2}):?(?<minute>\d\d)(?::?(?<second>\d\d)(?<fraction>\.\d+)?)? ?(?<half>[ap]m\b)? ?(?<zone>[^(]*?) ?(?:\(.*\))?$/;
const OFFSET = /^(?:gmt|utc)? ?([+-])(\d{1,2}):?([0-5]\d)?(?: [a-z]+)?$/;
/** X's own order, "Jul 14 18:30:00 +0000 2026". */
const YEAR_LAST = /^([a-z]{3} \d{1,2}) (\d\d:.*) (\d{4})$/;

type Parts = Partial<Record<string, string>>;
type Day = [year: number, monthIndex: number, day: number];

function dayOf(parts: Parts): Day | null {
  let { day = '', month = '' } = parts;
  if (parts.either && parts.other) {
    const [low, high] = [Number(parts.either), Number(parts.other)].sort((a, b) => a - b);
    // 03/08 is a different day in London and in New York.
    if (high! <= 12 && low !== high) return null;
    [month, day] = [String(low), String(high)];
  }
  const written = Number(parts.year);
  const year = parts.year?.length === 2 ? written + (written < 70 ? 2000 : 1900) : written;
  const monthIndex = /\d/.test(month) ? Number(month) - 1 : MONTHS.indexOf(month.slice(0, 3));
  const exists = new Date(Date.UTC(year, monthIndex, Number(day))).getUTCMonth() === monthIndex;
  return exists && year >= FIRST_YEAR ? [year, monthIndex, Number(day)] : null;
}

function instantOf(day: Day, clock: Parts, timeZone: string | undefined): number | null {
  const { half, zone = '' } = clock;
  const written = Number(clock.hour);
  const hour = half ? (written % 12) + (half === 'pm' ? 12 : 0) : written;
  const [minute, second] = [Number(clock.minute), Number(clock.second ?? 0)];
  if (written > 23 || minute > 59 || second > 60) return null;
  const millisecond = Number((clock.fraction ?? '.').slice(1, 4).padEnd(3, '0'));
  const wallClock = [...day, hour, minute, second, millisecond] as const;
  const asUtc = Date.UTC(...wallClock);

  const [, sign, hours, minutes = 0] = OFFSET.exec(zone) ?? [];
  if (sign) {
    const offset = Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes));
    return Number(hours) <= 14 ? asUtc - offset * MINUTE_MS : null;
  }
  if (UNIVERSAL.includes(zone)) return asUtc;
  if (timeZone && /^[a-z]{0,5}$/.test(zone)) return new TZDate(...wallClock, timeZone).getTime();
  const zoneHours = zone ? ZONE_HOURS.get(zone) : 0;
  return zoneHours === undefined ? null : asUtc - zoneHours * 60 * MINUTE_MS;
}

function readDate(written: string, timeZone: string | undefined): PostingTime {
  if (written.length > MAX_LENGTH) return UNKNOWN;
  const text = written.toLowerCase().replace(/\s+/g, ' ').trim().replace(WEEKDAY, '');
  if (/^1\d{9}(?:\d{3})?$/.test(text)) {
    return { postedAt: new Date(Number(text.padEnd(13, '0'))), postedDateOnly: false };
  }
  const ordered = text.replace(YEAR_LAST, '$1 $3 $2');
  const parts = CALENDARS.map((calendar) => calendar.exec(ordered)?.groups).find(Boolean);
  const day = parts && dayOf(parts);
  if (!day) return UNKNOWN;
  if (!parts.rest) return { postedAt: new Date(Date.UTC(...day)), postedDateOnly: true };
  const clock = CLOCK.exec(parts.rest)?.groups;
  const instant = clock && instantOf(day, clock, timeZone);
  return instant ? { postedAt: new Date(instant), postedDateOnly: false } : UNKNOWN;
}

/**
 * The first of a post's dates that can be read and is not in the future. `timeZone` replaces a
 * missing zone or a local one's name; it never overrules an offset or GMT.
 */
export function postingTime(
  dates: (string | undefined)[],
  now: Date,
  timeZone?: string,
): PostingTime {
  for (const date of dates) {
    const { postedAt, postedDateOnly } = readDate(date ?? '', timeZone);
    if (!postedAt) continue;
    if (postedAt <= now) return { postedAt, postedDateOnly };
    const isSkew = !postedDateOnly && postedAt.getTime() - now.getTime() <= CLOCK_SKEW_MS;
    if (isSkew) return { postedAt: now, postedDateOnly };
  }
  return UNKNOWN;
}
