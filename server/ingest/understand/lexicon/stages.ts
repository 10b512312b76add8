import { following, phrases, preceding } from './phrases';

export const HERE_WE_GO = phrases('here we go(?! again)');

/** A completed move, as a club announces it or an outlet reports it. */
export const COMPLETED = phrases(`
  (has|have) (now |officially )?(re )?signed (for|from|on loan|.. (PERSON|ROLE))
  (has|have) (now |officially )?(re)?joined (on|from|for|(?!.. (race|list|chase|hunt)).. CLUB(?! (and CLUB )?in (the )?(race|chas|pursu|monitor|talks|track)))
  (completes?|seals?|(has|have) (now |officially )?(completed|sealed)) .. (signing|move|transfer|switch|deal|loan|return|capture)
  (announce|announces|announced|confirm|confirms|confirmed|unveil|unveils|unveiled) .. (signing|arrival|capture)
  (confirmed|unveiled|announced|signs in) as .. (ROLE|signing); signing (confirmed|announced); has made .. move to
  announces? .. deal; CLUB (re )?(sign|signs|land) (?!off|up|all|documents).. (PERSON|ROLE)
  (PERSON|ROLE) (re )?(joins|rejoins) (on|from|(?!up|.. ((short|hit|wish)?list|race|training|radar|squad|camp|tour|board|staff|protest)).. CLUB)
  (PERSON|ROLE) signs (on loan|(for|from) ([a-z]+ side )?CLUB); PERSON leaves CLUB (for|to join|to sign for); beat CLUB to (the )?signing
`);
/** A headline with one of these is about a move that is still open, whatever its lead recalls. */
export const STILL_OPEN = phrases(`
  set (to|for); talks?; interest*; keen; eyes?; wants?; close to; clos(e|ing) in; bid; offer; linked; could
  agree; agrees; agreed; future; race; consider*; rumours?; why; how
`);
/** A signing that the post only passes on has not been announced. */
export const HEARSAY = phrases(
  'reportedly; reports? :; claims?; claimed; according to; rumou?rs?; allegedly',
);
export const OFFICIAL_LABEL = following("official (:|,|and confirmed|confirmed); it 's official");
/** A club also speaks officially of talks, and of bids that it has turned down. */
export const UNFINISHED = phrases('talks; negotiations; bid; offer; approach');
/** What a club's own account says of an arrival or a departure. */
export const CLUB_ANNOUNCEMENT = phrases(`
  (delighted|pleased|thrilled|excited|can) (to )?(announce|confirm) .. (sign*|arrival|loan|transfer)
  (has joined|will spend|joins us|join us|signs|signed|has left|has moved|will join)
`);

export const MEDICAL = phrases(`
  medicals?(?! (staff|team|assessment|department|advice|treatment|emergency|condition|issues?|reasons|attention))
`);

export const PERSONAL_TERMS = phrases(`
  (agree*|reach*|settle*) .. personal terms; personal terms .. (agreed|in place|done|settled|sorted)
  (agreed|agrees?) (on )?(contract )?terms with (PERSON|the player); agreed on player ('s )?side; PERSON .. (agreed|agrees) terms
  (agreement|agreed) with (the )?player; contract (already )?agreed; agreement .. on player ('s )?side
`);

export const OFFER = phrases(`
  (make|makes|made|submit*|send|sends|sent|lodge*|table|tables|tabled|launch*|present*|receive*|improve|increase) .. (bid|offer|proposal)s?
  accept* .. (bid|offer|proposal)s?; (bid|offer|proposal)s? .. (accepted|submitted|sent|made|received|on the table)
  CLUB (have )?(bid|offer|offered) AMOUNT; (agree|agrees|agreed|agreeing|strike|struck) .. (deal|fee|move|loan|transfer|package|sale)
  (agree|agrees|agreed) to (sign|sell|loan|pay); (deal|fee|move|loan|transfer|all) .. agreed
  (reach|reaches|reached|have|has) .. agreement; agreement .. (reached|done|in place|sealed|found)
  (verbal|full|total) agreement; deal (now )?(in place|done|sealed); done deal; here we go
  (signed|exchang*) .. documents; documents .. (signed|exchanged); (trigger*|activat*) .. clause; agreed? terms with CLUB
  (bid|offer|proposal) .. (was|is) worth
`);

export const BID_REFUSED = phrases(`
  (reject*|turn* down|rebuff*|refuse*|knock* back) .. (bid|offer|proposal)s?
  (bid|offer|proposal)s? .. (rejected|knocked back|turned down|rebuffed|refused)
`);

/** Before a step, in its clause. Negations and hedges are cues, and are not listed again. */
export const SUPPOSED = phrases(
  'if; unless; once; until; before; whether; when; why; how; without; would; planning; rumours?; reports of; talk of',
);
export const NOT_YET = preceding(`
  (would|should|can|will|must|to)( (be|have|soon|now|also|finally|then)){0,3}
  (near|nearing|verge of|brink of|close (in )?on|consider*|prepar*|plan*|weigh*|ready|await*|waiting for|hope*|want*|seek*|expect*|push* for|work* on|can get|almost|nearly|all but)( [^ ,:]+){0,2}
`);
export const FUTURE_INSIDE = phrases('to be; will; would; close; almost; nearly');
export const STILL_TO_COME = following(`
  (is |are |was |has |have )?(still to|soon|coming|expected|imminent|close|being planned|postponed)
  .. (in the next|this week|next week|soon); , (coming )?soon; .. (is|now) (almost|nearly|close|imminent)
`);
export const LONG_AGO = following(
  '.. (last (summer|year|season|month|january)|years? ago|in (19|20)\\d\\d)',
);
