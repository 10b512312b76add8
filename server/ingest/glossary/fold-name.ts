/** Letters that Unicode does not decompose into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ı: 'i',
  đ: 'dj',
  ð: 'd',
  ł: 'l',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};

/** A key under which spellings of one name are equal, whatever their case, accents and hyphens. */
export function foldName(name: string): string {
  return name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’‘`]/g, '')
    .normalize('NFC')
    .replace(/[øıđðłßæœþ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[\s.\-‐‑–]+/g, ' ')
    .trim();
}
