import { fetchCapped } from '../ingest/collect/fetcher';

const MAX_BYTES = 8 * 1024 * 1024;
const MAX_PIXELS = 25_000_000;
const TIMEOUT_MS = 10_000;
const LONGEST_SIDE = 1080;
const QUALITY = 78;
/** SVG is left out: drawing one can take any amount of time. */
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

/** A publisher's picture, encoded anew as a JPEG with no metadata. */
export async function fetchImage(url: string, trusted: string | null): Promise<Buffer> {
  const headers = { accept: 'image/jpeg, image/png, image/webp' };
  const reply = await fetchCapped(url, {
    headers,
    trusted,
    maxBytes: MAX_BYTES,
    timeoutMs: TIMEOUT_MS,
  });
  if (reply.status !== 200) throw new Error(`it answered ${reply.status}`);
  // A server whose sources allow no pictures never pays for loading the library.
  const { default: sharp } = await import('sharp');
  const image = sharp(reply.body, { limitInputPixels: MAX_PIXELS });
  const { format } = await image.metadata();
  if (!FORMATS.includes(format)) throw new Error(`${format} is not a format that is served`);
  return image
    .timeout({ seconds: TIMEOUT_MS / 1000 })
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: QUALITY })
    .toBuffer();
}
