import { KOREA_OFFSET_MS } from '@/contract/korea';

const DATE_TIME = new Intl.DateTimeFormat('ko-KR', {
  timeZone: 'Asia/Seoul',
  dateStyle: 'medium',
  timeStyle: 'short',
  hourCycle: 'h23',
});

export function showTime(instant: string): string {
  return DATE_TIME.format(new Date(instant));
}

/** The value of a datetime-local field that shows this moment on a Korean clock. */
export function toTimeField(ms: number): string {
  return new Date(ms + KOREA_OFFSET_MS).toISOString().slice(0, 16);
}

/** Null while the field is incomplete, or its year is mistyped. */
export function fromTimeField(value: string): string | null {
  if (!/^2[01]\d\d-\d\d-\d\dT\d\d:\d\d$/.test(value)) return null;
  return new Date(Date.parse(`${value}Z`) - KOREA_OFFSET_MS).toISOString();
}
