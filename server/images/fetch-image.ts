import { fetchCapped } from '../ingest/collect/fetcher';
import { atMost } from './at-most';

const MAX_BYTES = 8 * 1024 * 1024;
const MAX_PIXELS = 25_000_000;
const TIMEOUT_MS = 10_000;
const LONGEST_SIDE = 1080;
const QUALITY = 78;
/** SVG is left out: drawing one can take any amount of time. */
const MOST_PIXELS: Partial<Record<string, number>> = {
  jpeg: MAX_PIXELS,
  png: MAX_PIXELS,
  webp: MAX_PIXELS,
  // These are unpacked whole, at many bytes a pixel. We do not ask for them.
  gif: 8_000_000,
  heif: 8_000_000,
};

/** A picture's bytes are held from its download until it has been encoded. */
const inHand = atMost(3);
/** A progressive JPEG takes 150 MB to unpack, and one of the four threads that also read our files. */
const decoding = atMost(1);

async function encode(original: Buffer): Promise<Buffer> {
  // A server whose sources allow no pictures never pays for loading the library.
  const { default: sharp } = await import('sharp');
  // No picture is decoded twice, so the library's cache would only hold memory.
  sharp.cache(false);
  const image = sharp(original, { limitInputPixels: MAX_PIXELS });
  const { format, width, height } = await image.metadata();
  const mostPixels = MOST_PIXELS[format];
  if (!mostPixels) throw new Error(`${format} is not a format that is served`);
  if (width * height > mostPixels) throw new Error(`it is over the pixel limit for ${format}`);
  return image
    .timeout({ seconds: TIMEOUT_MS / 1000 })
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: QUALITY })
    .toBuffer();
}

/** A publisher's picture, encoded anew as a JPEG with no metadata. */
export function fetchImage(url: string, trusted: string | null): Promise<Buffer> {
  return inHand(async () => {
    const { status, body } = await fetchCapped(url, {
      headers: { accept: 'image/jpeg, image/png, image/webp' },
      ...{ trusted, maxBytes: MAX_BYTES, timeoutMs: TIMEOUT_MS },
    });
    if (status !== 200) throw new Error(`it answered ${status}`);
    return decoding(() => encode(body));
  });
}
