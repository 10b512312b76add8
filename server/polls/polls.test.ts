import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { storePoll } from '../testing/polls';
import { startTestServer, type TestServer } from '../testing/server';

const HOUR_MS = 3_600_000;
const tallies = (poll) => poll.options.map((option) => option.votes);

let server: TestServer;
before(async () => (server = await startTestServer({ frozenAt: '2027-01-06T03:00:00Z' })));
after(() => server.stop());

async function openPoll(fields?) {
  const id = await storePoll(server.context, fields);
  return (await server.guest.get(`/polls/${id}`)).body;
}

test('a vote counts once, cannot change, and reaches subscribers', async () => {
  const { id, options } = await openPoll();
  const fan = await server.member();
  const socket = await server.socket();
  await socket.subscribe({ pollId: id });

  const voted = await fan.post(`/polls/${id}/vote`, { optionId: options[1].id });
  assert.deepEqual([tallies(voted.body), voted.body.myOptionId], [[0, 1, 0], options[1].id]);
  assert.deepEqual(tallies(await socket.next('poll.tally')), [0, 1, 0]);

  const again = await fan.post(`/polls/${id}/vote`, { optionId: options[0].id });
  assert.deepEqual([again.status, again.body.code], [409, 'already_voted']);
  const asGuest = (await server.guest.get(`/polls/${id}`)).body;
  assert.deepEqual([tallies(asGuest), asGuest.myOptionId], [[0, 1, 0], null]);
});

test('racing votes by one member count once', async () => {
  const { id, options } = await openPoll();
  const fan = await server.member();
  const replies = await Promise.all(
    [...options, ...options].map((option) =>
      fan.post(`/polls/${id}/vote`, { optionId: option.id }),
    ),
  );
  assert.equal(replies.filter(({ status }) => status === 200).length, 1);
  assert.deepEqual(tallies((await fan.get(`/polls/${id}`)).body).sort(), [0, 0, 1]);
});

test("another poll's option is refused", async () => {
  const [first, second] = [await openPoll(), await openPoll()];
  const fan = await server.member();
  const { status } = await fan.post(`/polls/${first.id}/vote`, { optionId: second.options[0].id });
  assert.equal(status, 400);
});

test('a poll is unseen until it opens, and refuses votes once it closes', async () => {
  const now = server.context.clock().getTime();
  const id = await storePoll(server.context, {
    opensAt: new Date(now + HOUR_MS),
    closesAt: new Date(now + 2 * HOUR_MS),
  });
  const listed = async () =>
    (await server.guest.get('/polls')).body.items.find((poll) => poll.id === id);
  assert.equal(await listed(), undefined);
  assert.equal((await server.guest.get(`/polls/${id}`)).status, 404);

  server.advance(HOUR_MS);
  assert.equal((await listed()).status, 'open');

  server.advance(HOUR_MS);
  const { status, options } = await listed();
  const late = await (await server.member()).post(`/polls/${id}/vote`, { optionId: options[0].id });
  assert.deepEqual(
    [status, late.status, late.body.message],
    ['closed', 409, 'This poll has closed'],
  );
});
