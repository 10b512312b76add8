import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linkPreviewTags } from './link-preview';

test('preview tags name the poster, and markup in a title stays text', () => {
  const item = {
    id: 'a1',
    titleKo: '"><script>첼시</script>',
    summaryKo: '요약.',
    imageUrl: null,
    postedAt: null,
    sourceName: 'Touchline Post',
    byline: {
      authors: [{ id: 'm', name: 'Mia Hart', nameKo: '미아 하트' }],
      outlet: null,
      cited: null,
    },
  };
  const tags = linkPreviewTags(item as never, 'https://news.example');
  assert.ok(tags.includes('content="[미아 하트] &quot;&gt;&lt;script&gt;첼시&lt;/script&gt;"'));
  assert.ok(tags.includes('content="https://news.example/app/news/a1"'));
  assert.doesNotMatch(tags, /og:image|published_time/);
});
