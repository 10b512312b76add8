import { phrases } from './phrases';
import { wordSet } from './word-set';

export const SKIP = {
  otherSport: 'another sport',
  otherLeague: 'no Premier League club',
  international: 'international football',
  women: "women's football",
  youth: 'youth football',
  quiz: 'quiz or game',
  podcast: 'podcast',
  liveBlog: 'live blog',
  clip: 'video or pictures',
  listing: 'how to watch',
  advert: 'advert or betting',
  diversion: 'cartoon, letters or nostalgia',
  noNews: 'no news in the text',
  repost: "repost of another's post",
} as const;

/** Whole segments of an article's path that name its section. */
export const SECTIONS: [reason: string, segments: ReadonlySet<string>][] = [
  [
    SKIP.otherSport,
    wordSet(`
      racing horse-racing cricket rugby rugby-union rugby-league f1 formula1 formula-1 formulaone
      motorsport golf tennis boxing mma ufc darts snooker nfl nba mlb nhl basketball netball athletics
      cycling american-football olympics winter-sports swimming wwe
    `),
  ],
  [SKIP.women, wordSet('womens-football women womens wsl')],
  [SKIP.liveBlog, wordSet('live live-blog liveblog')],
  [SKIP.podcast, wordSet('audio podcast podcasts sounds')],
  [SKIP.clip, wordSet('iplayer gallery picture')],
  [SKIP.advert, wordSet('betting shop tickets competitions')],
  [SKIP.quiz, wordSet('quiz quizzes fantasy')],
];

/** Where an order to the reader or a label stands: "Vote for…" is a poll, "Clubs vote for…" is news. */
const OPENING = '(?<=^ |[:|?-] )';

/**
 * Looked for in the headline, or in the first sentence of a post that has none. A word that news
 * also uses counts only where it labels the page: not in "police quiz X" or "X says on his podcast".
 */
export const FORMATS: [reason: string, phrases: RegExp][] = [
  [
    SKIP.quiz,
    phrases(`
      quiz(zes)?(?! (PERSON|CLUB|.. (over|about|on) )); who am i; can you (name|guess); guess the; crossword
      name the (line ups|players?); fpl; fantasy (football|premier league); gameweek; gw\\d+; super 6
      have your say; ${OPENING}vote (for|now); vote for your
      (pick|choose|select) your; rate the players; who 's (been )?your; predictions; predictor
    `),
  ],
  [
    SKIP.podcast,
    phrases(`
      (?<! (says|said|tells|told|reacts|reveals|admits|claims) (?:[^ :|]+ ){0,12})(podcasts?|pod|newsletter|q and a)
      football weekly; listen( to)? :
    `),
  ],
  [
    SKIP.liveBlog,
    phrases(`
      live (blog|updates|stream*|text|commentary|scores?); (-|:|\\||news|latest) live; live (:|\\|); as it happened
      clockwatch; matchday live; recap; follow (live|with us)
    `),
  ],
  [
    SKIP.clip,
    phrases(
      `(?<!(PERSON|BOSS|report) )highlights; watch :; in pictures; best (goals|skills|saves|moments)
      goals of the (week|month)`,
    ),
  ],
  [
    SKIP.listing,
    phrases(`
      (how|where) to (watch|follow|listen|stream|buy); tv channel; what (time|channel); (is|are) .. on tv; on tv (today|tonight|this)
      free streams?; livestream*; today on REPORTER
    `),
  ],
  [
    SKIP.advert,
    phrases(`
      betting (tips|odds|offers?|preview); (free|best) bets?; odds boost; acca; (promo|discount) codes?; giveaway
      ${OPENING}(sign up (for|to)|subscribe|sponsored); (shop|buy|order|book|sign up|subscribe) now
      (tickets?|now|go|goes) on sale; on sale now; win (a signed|tickets); black friday; cyber monday
    `),
  ],
  [
    SKIP.diversion,
    phrases(`
      cartoon; david squires; \\| (letters?|the knowledge); on this day; otd; happy birthday
      ${OPENING}throwback
    `),
  ],
];

/** A clip is news only when its text reports what somebody says. */
export const VIDEO_SECTIONS = wordSet('video videos watch av');
export const REPORTED_WORDS = phrases(`
  (?<!pundit )(PERSON|BOSS|captain) .. (says|feels|admits|believes|insists|confirms|defends|praises|hails|reveals|calls)
`);

/** A post that names goods and urges the reader to get them is an advert, whoever made it. */
export const GOODS = phrases(`
  kits?; shirts?; jerseys?; strip; boots; (training|retro|new|SCORE) (range|collection); merch*; scarf; scarves
`);
export const SALES_TALK = phrases(`
  (available|out) (now|today); now available; available (online|in stores?|to (buy|order|pre order)|from .. (store|shop))
  pre order; ${OPENING}(shop|buy|order|get|grab) (the|your|yours|it|online|now); (get|grab|order|secure) yours
  (how|where) (to|you can) (buy|get); (in store|instore) and online; online and in store; on sale; free (delivery|shipping)
  (fans|you) can .. (buy|order|save); discount*; half price; price (cut|drop); slashed; bargain; while stocks last
`);
export const PRICE_CUT = /\d ?(?:%|per cent) off\b/i;

export const FANTASY = /FPL\b|Fantasy ?(?:Premier League|Football)/i;
export const ADVERT_TAG = /#(?:ad|advert|sponsored)\b/i;
export const REPOST = /^(?:RT|R to|RT by) @\w+/;

export const OTHER_SPORTS = phrases(`
  nba; nfl; lakers; wembanyama; celtics; knicks; rugby; cricket; wickets?; t20i?; odi; test match
  grand prix; formula (1|one); f1; darts; snooker; golf; tennis; boxing; heavyweight; ufc; netball
  racecourse; jockey; rhinos; six nations
`);

export const YOUTH = phrases(`
  (u|under )(1[4-9]|2[013])s; CLUB (u|under )(1[4-9]|2[013]); youth (cup|league); premier league 2; pl2
  (u|under )(1[4-9]|2[013]) (world cup|euros?|side|team|squad|BOSS); academy (side|team|fixture)
`);

export const INTERNATIONAL = phrases(`
  world cup; nations league; euro 20\\d\\d; euros; afcon; africa cup of nations; copa america; three lions
  qualifiers?; national team; call ups?; called up; international (duty|break|friendly)
  COUNTRY ('s )?(squad|camp|training|BOSS|job|debut|recall|win|fans)
  (for|against|vs?|over|beat|beats|face|with) COUNTRY(?! (and COUNTRY )?ROLE); COUNTRY vs?; COUNTRY (?!ROLE).. SCORE; usmnt
`);

export const LEAGUE_MEMBERS = phrases(
  '(?<!(former|ex) )premier league (clubs|sides|teams|referees?)',
);
export const LEAGUE = phrases(
  `(?<!(former|ex|for|for a) )premier league; prem; pl; epl; pgmol?; english top flight`,
);
