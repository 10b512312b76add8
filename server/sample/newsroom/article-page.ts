import { escapeUTF8 } from 'entities';
import { NEWSROOM_PATH, type SamplePost } from './newsroom';

const NOTE = '샘플 기사입니다. 매체와 기자, 선수, 내용은 모두 앱 체험을 위해 지어낸 것입니다.';
const STYLE = `
  body { margin: 0 auto; max-width: 40rem; padding: 1.25rem; font: 1.1rem/1.6 Georgia, serif; color: #1c1c1c; background: #fffdf8 }
  header { padding-bottom: .5rem; border-bottom: 3px double; font-size: 1.4rem; font-weight: bold }
  h1 { font-size: 1.7rem; line-height: 1.25 }
  img { width: 100% }
  small, [lang=ko] { font: .9rem/1.5 system-ui, sans-serif }
  [lang=ko] { padding: .75rem; background: #fff0c2; word-break: keep-all }`;

export function articlePage({
  poster,
  title,
  text,
  authors,
  at,
  dateOnly,
  picture,
}: SamplePost): string {
  const time = at
    .toISOString()
    .slice(0, dateOnly ? 10 : 16)
    .replace('T', ' ');
  const credit = [...authors, dateOnly ? time : `${time} UTC`].join(' · ');
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<link rel="icon" href="data:,">
<title>${escapeUTF8(title ?? poster.name)}</title>
<style>${STYLE}</style>
<header>${escapeUTF8(poster.name)}</header>
<main>
<p lang="ko">${NOTE}</p>
<h1>${escapeUTF8(title ?? text)}</h1>
<small>${escapeUTF8(credit)}</small>
${picture ? `<p><img alt="" src="${NEWSROOM_PATH}/pictures/${picture}"></p>` : ''}
${title ? `<p>${escapeUTF8(text)}</p>` : ''}
</main>
</html>`;
}
