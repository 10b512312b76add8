import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { decodeHTML } from 'entities';
import fc from 'fast-check';
import sharp from 'sharp';
import { changeItem } from '@/server/testing/items';
import { startTestServer } from '@/server/testing/server';
import { LINK_PREVIEWS } from './preview';
import { fill, widthOf } from './svg-text';

const server = await startTestServer();
after(() => server.stop());

async function tagsOf(page: 'news' | 'clusters', id: string) {
  const html = await LINK_PREVIEWS[`/app/${page}/:id`]!(
    { context: server.context, origin: server.url },
    id,
  );
  const tags = [...(html ?? '').matchAll(/<meta property="([^"]+)" content="([^"<>]*)">/g)];
  return Object.fromEntries(tags.map(([, name, content]) => [name!, decodeHTML(content!)]));
}

/** How many white pixels, which are its letters, the left half of the picture has. */
async function letteringOf(address: string) {
  const png = sharp(Buffer.from(await (await fetch(address)).arrayBuffer()));
  const { format, width, height } = await png.metadata();
  assert.deepEqual([format, width, height], ['png', 1200, 630]);
  const grey = await png
    .extract({ left: 0, top: 0, width: 600, height: 480 })
    .greyscale()
    .raw()
    .toBuffer();
  return grey.filter((value) => value > 240).length;
}

test("a link's preview names the poster, keeps markup as text, and draws its Hangul", async () => {
  const titleKo = '"><script>첼시</script>';
  const { id } = await server.storeItem({ titleKo, postedAt: null });
  const tags = await tagsOf('news', id);
  assert.equal(tags['og:title'], `[Touchline Post] ${titleKo}`);
  assert.equal(tags['og:url'], `${server.url}/app/news/${id}`);
  assert.equal(tags['article:published_time'], undefined);

  const lettering = [];
  for (const corrected of ['니', '뿔']) {
    await changeItem(server.context, id, { titleKo: corrected });
    const address = (await tagsOf('news', id))['og:image']!;
    assert.notEqual(address, tags['og:image']);
    lettering.push(await letteringOf(address));
  }
  assert.ok(lettering[0]! > 500 && lettering[1]! > 1.3 * lettering[0]!, String(lettering));

  await changeItem(server.context, id, { status: 'hidden' });
  assert.deepEqual(await tagsOf('news', id), {});
  assert.equal((await fetch(tags['og:image']!)).status, 404);
});

test("an issue's link is previewed by its deciding report", async () => {
  const story = { people: ['Hong Gil-dong'], clubIds: ['chelsea'] };
  await server.storeItem(story);
  const { id } = await server.storeItem({ ...story, sourceName: 'Harbour Sport' });
  const { clusterId } = await (await fetch(`${server.url}/news/${id}`)).json();
  const { deciding } = await (await fetch(`${server.url}/clusters/${clusterId}`)).json();
  const tags = await tagsOf('clusters', clusterId);
  assert.equal(tags['og:title'], `[${deciding.item.sourceName} 외 1곳] ${deciding.item.titleKo}`);
  assert.equal(tags['og:url'], `${server.url}/app/clusters/${clusterId}`);
  assert.ok(tags['og:image']!.startsWith(`${server.url}/previews/${deciding.item.id}.png`));
  assert.deepEqual(await tagsOf('clusters', 'none'), {});
});

test('text of any length is set whole inside its box', () => {
  const box = { width: 600, height: 70, leading: 1.3 };
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z가힣/ ]{1,400}$/, { size: 'max' }), (text) => {
      const { lines, size } = fill(text, 24, box);
      assert.equal(lines.join('').replaceAll(' ', ''), text.replaceAll(' ', ''));
      assert.ok(lines.every((one) => widthOf(one, size) <= box.width));
      assert.ok(lines.length * size * box.leading <= box.height);
    }),
    { seed: 3, numRuns: 15 },
  );
});
