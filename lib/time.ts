import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { TIME } from '@/constants/strings/time';
import { KOREA_OFFSET_MS } from '@/contract/korea';
import type { IssueCluster } from '@/contract/schemas/news';

type Moment = string | number | Date;

export interface Posted {
  postedAt: string | null;
  postedDateOnly: boolean;
}

const RELATIVE_DAYS = 7;

/** A date whose UTC fields read as the wall clock in Korea. */
function inKorea(moment: Moment): Date {
  return new Date(new Date(moment).getTime() + KOREA_OFFSET_MS);
}

function monthDay(wall: Date): string {
  return TIME.monthDay(wall.getUTCMonth() + 1, wall.getUTCDate());
}

function calendarDate(wall: Date, now: Moment): string {
  const year = wall.getUTCFullYear();
  const thisYear = year === inKorea(now).getUTCFullYear();
  return thisYear ? monthDay(wall) : `${TIME.year(year)} ${monthDay(wall)}`;
}

/** `2027-01-06`, to group and compare days. */
export function koreanDayKey(moment: Moment): string {
  return inKorea(moment).toISOString().slice(0, 10);
}

/** `06:42` */
export function koreanClock(moment: Moment): string {
  return inKorea(moment).toISOString().slice(11, 16);
}

/** `1월 6일` */
export function koreanDate(moment: Moment): string {
  return monthDay(inKorea(moment));
}

/** `1월 6일 수요일` */
export function koreanDay(moment: Moment): string {
  const wall = inKorea(moment);
  return `${monthDay(wall)} ${TIME.weekdays[wall.getUTCDay()]}${TIME.weekdaySuffix}`;
}

/** `1월 6일 (수) 06:42`, with the year when it is not this one. */
export function koreanDateTime(moment: Moment, now: Moment): string {
  const wall = inKorea(moment);
  return `${calendarDate(wall, now)} (${TIME.weekdays[wall.getUTCDay()]}) ${koreanClock(moment)}`;
}

function elapsed(moment: Moment, now: Moment): string | null {
  const minutes = differenceInMinutes(now, moment);
  if (minutes < 1) return TIME.justNow;
  if (minutes < 60) return TIME.minutesAgo(minutes);
  const hours = differenceInHours(now, moment);
  if (hours < 24) return TIME.hoursAgo(hours);
  const days = Math.floor(hours / 24);
  return days < RELATIVE_DAYS ? TIME.daysAgo(days) : null;
}

/** `12분 전`, or the date after a week. A phone whose clock is behind never shows the future. */
export function timeAgo(moment: Moment, now: Moment): string {
  return elapsed(moment, now) ?? calendarDate(inKorea(moment), now);
}

/** When a post was made, for a card. A bare date is the source's own, so it is not shifted. */
export function postedAgo({ postedAt, postedDateOnly }: Posted, now: Moment): string {
  if (!postedAt) return TIME.unknown;
  return postedDateOnly ? calendarDate(new Date(postedAt), now) : timeAgo(postedAt, now);
}

/** When an issue's newest report was posted. */
export function newestAgo({ latest, latestAt }: IssueCluster, now: Moment): string {
  const postedDateOnly = latest.postedDateOnly && latest.postedAt === latestAt;
  return postedAgo({ postedAt: latestAt, postedDateOnly }, now);
}

/** `1월 6일`, with the year when it is not this one. */
export function postedDay(posted: Posted, now: Moment): string {
  const { postedAt, postedDateOnly } = posted;
  return postedAt && !postedDateOnly
    ? calendarDate(inKorea(postedAt), now)
    : postedAgo(posted, now);
}

/** `1월 6일 (수) 06:42 게시 (한국 시간) · 12분 전` */
export function postedExactly(posted: Posted, now: Moment): string {
  if (!posted.postedAt) return TIME.unknown;
  if (posted.postedDateOnly) return TIME.postedOn(postedAgo(posted, now));
  const exact = TIME.postedAt(koreanDateTime(posted.postedAt, now));
  return [exact, elapsed(posted.postedAt, now)].filter(Boolean).join(' · ');
}
