export const SCENES = ['pitch', 'floodlights', 'stand', 'tunnel'] as const;
export type Scene = (typeof SCENES)[number];

const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const backdrop = (top: string, bottom: string): string =>
  `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient><rect width="960" height="540" fill="url(#sky)"/>`;

const floodlight = (x: number): string =>
  `<path d="M${x} 110 L${x - 260} 540 H${x + 260}Z" fill="#fff" opacity=".09"/>` +
  `<rect x="${x - 4}" y="120" width="8" height="270" fill="#0b1530"/>` +
  times(
    8,
    (n) => `<circle cx="${x - 39 + (n % 4) * 26}" cy="${n < 4 ? 84 : 110}" r="10" fill="#fff8dc"/>`,
  );

const DRAWINGS: Record<Scene, string> = {
  pitch:
    times(
      12,
      (n) =>
        `<rect x="${n * 80}" width="80" height="540" fill="${n % 2 ? '#2f9e58' : '#2a9151'}"/>`,
    ) +
    '<g fill="none" stroke="#fff" stroke-width="4" opacity=".85"><circle cx="480" cy="270" r="72"/>' +
    '<path d="M60 40H900V500H60ZM480 40V500M60 140H190V400H60M900 140H770V400H900M60 210H108V330H60M900 210H852V330H900"/></g>',
  floodlights:
    backdrop('#0d1b45', '#3a5bb0') +
    '<path d="M0 340 Q480 400 960 340 V540 H0Z" fill="#101a38"/><rect y="440" width="960" height="100" fill="#23854a"/>' +
    [170, 790].map(floodlight).join(''),
  stand:
    backdrop('#e8eef7', '#c4d0e2') +
    times(96, (n) => {
      const [column, row] = [n % 16, Math.floor(n / 16)];
      const fill = (column + row) % 8 < 2 ? '#fff' : '#2456c9';
      return `<rect x="${8 + column * 60}" y="${22 + row * 86}" width="44" height="62" rx="12" fill="${fill}"/>`;
    }),
  tunnel:
    backdrop('#141a26', '#29334a') +
    '<rect x="360" y="150" width="240" height="170" fill="#cfe6ff"/><rect x="360" y="290" width="240" height="70" fill="#35a35f"/>' +
    '<path d="M360 360H600L860 540H100Z" fill="#cfe6ff" opacity=".2"/>' +
    times(
      4,
      (n) =>
        `<rect x="${330 - n * 80}" y="${128 - n * 40}" width="${300 + n * 160}" height="${254 + n * 96}" rx="14" fill="none" stroke="#7fa6e8" stroke-width="3" opacity=".35"/>`,
    ),
};

export async function drawPicture(scene: Scene): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540">${DRAWINGS[scene]}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
