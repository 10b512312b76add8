import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { newsItems } from '../db/schema/news';
import { registerSources } from '../ingest/collect/source-table';
import { startPublisher } from '../ingest/testing/publisher';
import { pushPosts } from '../ingest/testing/push-posts';
import { startTestServer } from '../testing/server';

const server = await startTestServer();
const [site, other] = [await startPublisher(), await startPublisher()];
after(() => Promise.all([server.stop(), site.close(), other.close()]));

const { context } = server;
const [open, closed] = [site.source('/open', { imagesAllowed: true }), site.source('/closed')];
await registerSources(context, [open, closed]);

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'red' } });
const photo = await blank(2400, 1200)
  .withExif({ IFD0: { Artist: 'Ana' } })
  .png()
  .toBuffer();

async function itemWith(imageUrl, source = open) {
  const title = 'Arsenal make £30m bid for Lille midfielder Ivo Brandt';
  const [{ id }] = await pushPosts(context, [{ title, imageUrl }], source.id);
  return { id, get: () => fetch(`${server.url}/images/${id}`) };
}

test('a picture is fetched once, served small and bare, and gone with its item', async () => {
  const { id, get } = await itemWith(site.serve('/photo', photo));
  assert.equal((await server.guest.get(`/news/${id}`)).body.imageUrl, `/images/${id}`);
  const [response] = await Promise.all([get(), get()]);
  const { format, width, exif } = await sharp(await response.arrayBuffer()).metadata();
  assert.deepEqual([format, width, exif], ['jpeg', 1080, undefined]);
  assert.equal(site.requests.length, 1);
  await context.db.update(newsItems).set({ status: 'hidden' }).where(eq(newsItems.id, id));
  assert.equal((await get()).status, 404);
});

test('many pictures at once are all served, a few at a time', async () => {
  const [small, open] = [await blank(40, 20).jpeg().toBuffer(), new Set()];
  let most = 0;
  site.serve('/many', (request, response) => {
    most = Math.max(most, open.add(request).size);
    setImmediate(() => response.end(small, () => open.delete(request)));
  });
  const items = [];
  for (let n = 0; n < 12; n += 1) items.push(await itemWith(`${site.url}/many?n=${n}`));
  const replies = await Promise.all(items.map(({ get }) => get()));
  assert.deepEqual(new Set(replies.map(({ status }) => status)), new Set([200]));
  assert.ok(most <= 3, `${most} were fetched at once`);
});

test('a source that does not allow pictures has none', async () => {
  const { get } = await itemWith(site.serve('/unlicensed', photo), closed);
  assert.equal((await get()).status, 404);
});

test('what is not a usable picture is refused, and not asked for again', async () => {
  for (const [address, cause] of [
    [site.serve('/page', '<html>Sorry</html>'), /unsupported image format/],
    [
      site.serve('/svg', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      /svg is not/,
    ],
    [site.serve('/huge', await blank(6000, 5000).jpeg().toBuffer()), /pixel limit/],
    [other.serve('/inside', photo), /private address/],
  ]) {
    const { get } = await itemWith(address);
    assert.deepEqual([(await get()).status, (await get()).status], [404, 404]);
    assert.equal(server.logLines.filter((line) => cause.test(line)).length, 1, String(cause));
  }
  assert.deepEqual(other.requests, []);
});
