import { pathInApp } from './appLinks';

test.each([
  ['https://news.example/app/news/n1?from=chat', '/news/n1?from=chat'],
  ['/app/clusters/c1', '/clusters/c1'],
  ['footballnews://news/n1', 'footballnews://news/n1'],
])('%s opens %s', (link, path) => {
  expect(pathInApp(link)).toBe(path);
});
