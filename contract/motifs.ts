/** Our own line drawings, each an SVG path in a square of 100, stroked with round ends. */
export const MOTIFS = {
  player: 'M50 12a19 19 0 1 0 .01 0M14 92c0-21 15-32 36-32s36 11 36 32z',
  shirt:
    'M36 10 6 26l11 22 10-5v49h46V43l10 5 11-22L64 10c-2 8-7 12-14 12s-12-4-14-12zM38 60l9 9 16-19',
  door: 'M62 30V8H12v84h50V70M12 8l26 10v80l-26-6M50 50h44M80 36l14 14-14 14M30 54v5',
  lock: 'M18 44h64v48H18zM30 44V28a20 20 0 0 1 40 0v16M50 61v14',
  paper:
    'M72 34V6H10v88h62V74M22 24h38M22 38h30M22 52h18M21 78c6-14 9-12 9-4s5 4 8-1 7 5 14 3M56 72l3-14 27-27 11 11-27 27z',
  board:
    'M34 14H14v80h72V14H66M34 6h32v15H34zM27 36l12 12M39 36 27 48M33 68a7 7 0 1 0 .01 0M47 74c14-2 20-14 20-34M58 48l9-10 9 10',
  card: 'M42 8l46 12-18 72-46-12zM8 30l14 4M6 50h12M14 12l13 8',
  cross: 'M36 8h28v28h28v28H64v28H36V64H8V36h28z',
  pulse: 'M4 58h20l9-24 14 50 12-42 6 12 29-34M74 20h20v20',
  quote:
    'M42 18C20 24 8 40 8 62v20h34V50H26c1-9 6-15 16-19zM92 18c-22 6-34 22-34 44v20h34V50H76c1-9 6-15 16-19z',
  ball: 'M50 6a44 44 0 1 0 .01 0M50 32l17 12-6 21H39l-6-21zM50 32V6M67 44l25-8M61 65l15 20M39 65 24 85M33 44 8 36',
} as const;
export type Motif = keyof typeof MOTIFS;

export const MOTIF_STROKE = 4.5;

/** An arrow 100 long and 40 high, and whether its shaft is dotted. */
export const ARROWS = {
  firm: { shaft: 'M4 20H94', mark: 'M80 7l15 13-15 13', dots: undefined },
  rumour: { shaft: 'M4 20H90', mark: 'M80 7l15 13-15 13', dots: '0.1 11' },
  halted: { shaft: 'M4 20H28M72 20H96', mark: 'M38 8l24 24M62 8 38 32', dots: undefined },
} as const;
