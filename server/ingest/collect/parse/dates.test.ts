import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';
import fc from 'fast-check';
import { postingTime } from './dates';

const NOW = new Date('2026-12-01T12:00:00Z');
const read = (date, timeZone?) => postingTime([date], NOW, timeZone).postedAt?.toISOString();

test('the ways that feeds write one moment all give that moment', () => {
  for (const date of [
    'Tue, 14 Jul 2026 18:30:00 BST',
    'Tue, 14 Jul 2026 17:30:00 GMT',
    'Tuesday, 14 July 2026 19:30 CEST',
    'mar, 14 jul 26 13:30:00 -0400',
    '14-Jul-2026 17:30:00 UT',
    '2026-07-15T02:30:00+09:00',
    '2026-07-14 17:30:00.000000+00',
    '2026-07-14T17:30',
    '20260714T173000Z',
    'July 14th, 2026 at 1:30 PM EDT',
    'Tue Jul 14 17:30:00 +0000 2026',
    'Tue Jul 14 2026 18:30:00 GMT+0100 (British Summer Time)',
    '14/07/2026 17:30',
    '7/14/2026 5:30 pm',
    '1784050200',
  ]) {
    assert.equal(read(date), '2026-07-14T17:30:00.000Z', date);
  }
});

test("a source's zone replaces a local zone's name, but no offset and not GMT", () => {
  const york = 'America/New_York';
  assert.equal(read('Wed, 9 Sep 2026 15:01:00 EST'), '2026-09-09T20:01:00.000Z');
  assert.equal(read('Wed, 9 Sep 2026 15:01:00 EST', york), '2026-09-09T19:01:00.000Z');
  assert.equal(read('Mon, 9 Nov 2026 15:01:00 EST', york), '2026-11-09T20:01:00.000Z');
  assert.equal(read('2026-09-09 15:01', york), '2026-09-09T19:01:00.000Z');
  assert.equal(read('9 Sep 2026 15:01 GMT', york), '2026-09-09T15:01:00.000Z');
  assert.equal(read('9 Sep 2026 15:01 +0200', york), '2026-09-09T13:01:00.000Z');
});

test('a date with no time of day is a date', () => {
  for (const date of ['2026-07-14', 'Tue, 14 Jul 2026', 'July 14, 2026', '2026. 7. 14.']) {
    assert.deepEqual(postingTime([date], NOW, 'Asia/Seoul'), {
      postedAt: new Date('2026-07-14T00:00:00Z'),
      postedDateOnly: true,
    });
  }
});

test('a date that is impossible, ambiguous or in the future is unknown', () => {
  for (const date of [
    ...['', 'yesterday', '31 Feb 2026 10:00 GMT', '2026-13-01', '2026-07-14T25:00:00Z'],
    ...['03/08/2026 10:00', '14 Jul 2026 10:00 IST', 'Thu, 01 Jan 1970 00:00:00 GMT'],
    ...['2027-12-01T12:00:00Z', '2026-12-01T13:00:00Z', '2026-12-02'],
  ]) {
    assert.equal(read(date), undefined, date);
  }
});

test("a publisher's clock that runs a little ahead gives the present", () => {
  assert.equal(read('2026-12-01T12:00:40Z'), NOW.toISOString());
});

test('any moment survives being written in any zone', () => {
  const seconds = fc.integer({ min: 1_200_000_000, max: NOW.getTime() / 1000 });
  const zones = fc.constantFrom('UTC', 'Europe/London', 'America/New_York', 'Asia/Kolkata');
  const shapes = fc.constantFrom(
    ...['EEE, dd MMM yyyy HH:mm:ss xx', "yyyy-MM-dd'T'HH:mm:ssXXX", 'MMMM d, yyyy h:mm:ss a xxx'],
  );
  fc.assert(
    fc.property(seconds, zones, shapes, (second, zone, shape) => {
      const written = format(new TZDate(second * 1000, zone), shape);
      assert.equal(read(written), new Date(second * 1000).toISOString());
    }),
    { seed: 11, numRuns: 300 },
  );
});

test('any text gives a real moment in the past, or none', () => {
  const pieces = fc.constantFrom(
    ...[
      '14',
      '00',
      '99',
      '2026',
      '9999',
      'Jul',
      'Tue,',
      'T',
      'Z',
      'BST',
      'pm',
      ' ',
      ':',
      '-',
      '+',
      '/',
    ],
  );
  const dates = fc.oneof(
    fc.string(),
    fc.array(pieces, { size: 'medium', maxLength: 14 }).map((parts) => parts.join('')),
  );
  fc.assert(
    fc.property(dates, (date) => {
      const { postedAt } = postingTime([date], NOW, 'Europe/London');
      assert.ok(postedAt === null || postedAt <= NOW);
    }),
    { seed: 12, numRuns: 3000 },
  );
});
