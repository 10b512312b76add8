import { paintOf, type Paint } from './colors';
import type { ClubRef } from './schemas/common';
import type { Fee, Highlight } from './schemas/highlight';
import type { NewsItem } from './schemas/news';
import type { Motif } from './motifs';

// What an item's picture says. The app draws it on a reel, and the server as a link's preview.

type Fact<Kind extends Highlight['kind']> = Extract<Highlight, { kind: Kind }>;
export type Pictured = Pick<
  NewsItem,
  'titleKo' | 'highlight' | 'clubs' | 'category' | 'transferStage' | 'hereWeGo'
>;

/** The drawing at the top of a picture. */
export type Emblem =
  | { kind: 'route'; from: ClubRef | null; to: ClubRef; arrow: 'rumour' | 'firm' | 'halted' }
  | { kind: 'clubs'; clubs: ClubRef[]; motif: Motif | null }
  | { kind: 'score'; sides: { club: ClubRef; score: number; lost: boolean }[] }
  | { kind: 'ties'; ties: Fact<'draw'>['ties'] };

export interface Picture {
  kind: Highlight['kind'] | 'headline';
  /** The club whose colour and kit it takes. */
  club: ClubRef | null;
  /** Rejected, denied or called off, and so drawn in grey. */
  halted: boolean;
  emblem: Emblem;
  /** What a title puts before its colon, or in brackets. */
  topic: string | null;
  /** Set large: a name, a quotation or the title. */
  words: string | null;
  /** In Latin capitals. */
  banner: string | null;
  state: string | null;
  /** An amount or a span of time. */
  figure: string | null;
  note: string | null;
}

export const BANNER_PAINT = paintOf('#FFD23F');
const HALTED_COLOR = '#46524A';
const LEAGUE_COLOR = '#15803D';
const MOST_CLUBS = 3;
const TOPIC = /^(?:\[([^\]]{1,12})\]\s*|([^:"“'‘]{1,14}):\s+)(?=\S)/;

type Parts = Pick<Picture, 'club' | 'emblem'> & Partial<Picture>;

function of(club: ClubRef | null, motif: Motif): Parts {
  return { club, emblem: { kind: 'clubs', clubs: club ? [club] : [], motif } };
}

function amount(fee: Fee | null): string | null {
  return fee && `${fee.qualifier ?? ''} ${fee.figure}${fee.unit}`.trim();
}

function move(fact: Fact<'move'>, { transferStage, hereWeGo }: Pictured): Parts {
  const { person, from, to, fee, loan, state, halted } = fact;
  const firm = hereWeGo || transferStage !== 'none';
  return {
    club: to,
    halted,
    emblem: { kind: 'route', from, to, arrow: halted ? 'halted' : firm ? 'firm' : 'rumour' },
    words: person,
    state: loan && !state.includes('임대') ? `임대 ${state}` : state,
    figure: amount(fee),
  };
}

function result({ first, second, firstScore, secondScore, shootOut, note }: Fact<'result'>): Parts {
  const lead = shootOut ? (shootOut.winner === 'first' ? 1 : -1) : firstScore - secondScore;
  const club = lead < 0 ? second : first;
  const sides = [
    { club: first, score: firstScore, lost: lead < 0 },
    { club: second, score: secondScore, lost: lead > 0 },
  ];
  const won = `${club.shortKo} 승리`;
  const onPenalties = shootOut && ['승부차기', shootOut.score, won].filter(Boolean).join(' ');
  // 1.0.0 stored a shoot-out only in the note.
  const level = note?.startsWith('승부차기') ? null : '무승부';
  return {
    club,
    emblem: { kind: 'score', sides },
    state: onPenalties ?? (lead ? won : level),
    note,
  };
}

function headline(title: string): Pick<Picture, 'topic' | 'words'> {
  const [opening = '', bracketed, beforeColon] = TOPIC.exec(title) ?? [];
  return { topic: bracketed ?? beforeColon ?? null, words: title.slice(opening.length) };
}

function partsOf(item: Pictured): Parts {
  const fact = item.highlight;
  switch (fact?.kind) {
    case 'move':
      return move(fact, item);
    case 'result':
      return result(fact);
    case 'official':
      return {
        ...of(fact.club, 'shirt'),
        words: fact.person,
        banner: 'OFFICIAL',
        state: fact.action,
        figure: fact.terms,
      };
    case 'departure': {
      const { club, person, state, halted, fee } = fact;
      return { ...of(club, halted ? 'lock' : 'door'), words: person, state, figure: amount(fee) };
    }
    case 'contract': {
      const { club, person, state, halted, terms } = fact;
      return { ...of(club, 'paper'), halted, words: person, state, figure: terms };
    }
    case 'manager': {
      const { club, person, state, halted } = fact;
      return { ...of(club, 'board'), halted, words: person, state };
    }
    case 'ban': {
      const { club, person, sanction, extent, reason } = fact;
      const words = person ?? club?.nameKo ?? null;
      return { ...of(club, 'card'), words, state: sanction, figure: extent, note: reason };
    }
    case 'injury': {
      const { club, person, injury, timeOut } = fact;
      const figure = timeOut.includes('아웃') ? timeOut : `${timeOut} 결장`;
      return { ...of(club, 'cross'), words: person, state: injury, figure };
    }
    case 'fitness': {
      const { club, person, state, injury, recovering } = fact;
      return { ...of(club, recovering ? 'pulse' : 'cross'), words: person, state, note: injury };
    }
    case 'draw':
      return {
        club: null,
        emblem: { kind: 'ties', ties: fact.ties },
        state: '대진 확정',
        note: fact.round,
      };
    case 'quote':
      return { ...of(fact.club, 'quote'), words: fact.text, note: fact.speaker };
    case undefined: {
      const clubs = item.clubs.slice(0, MOST_CLUBS);
      const emblem = { kind: 'clubs', clubs, motif: clubs.length > 0 ? null : 'ball' } as const;
      return { club: clubs[0] ?? null, emblem, ...headline(item.titleKo) };
    }
  }
}

/** The picture takes the title's place: it draws the item's fact, or else sets the title large. */
export function pictureOf(item: Pictured): Picture {
  return {
    kind: item.highlight?.kind ?? 'headline',
    halted: false,
    topic: null,
    words: null,
    banner: item.hereWeGo && item.highlight ? 'HERE WE GO' : null,
    state: null,
    figure: null,
    note: null,
    ...partsOf(item),
  };
}

export function paintOfPicture({ club, halted }: Pick<Picture, 'club' | 'halted'>): Paint {
  return paintOf(halted ? HALTED_COLOR : (club?.color ?? LEAGUE_COLOR));
}

/** A figure in runs. The odd ones are its digits, which are set larger than the words between. */
export function runsOf(figure: string): string[] {
  return figure.split(/(\d(?:[\d,.~]*\d)?)/).map((run) => run.trim());
}
