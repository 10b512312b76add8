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
export const UNFINISHED = phrases(
  'talks; negotiations; bid; offer; approach; reject*; den(y|ies); not(?! mandatory); no(?! buy| option)',
);
/** What a club's own account says of an arrival or a departure. */
export const CLUB_ANNOUNCEMENT = phrases(`
  (delighted|pleased|thrilled|excited|can) (to )?(announce|confirm) .. (sign*|arrival|loan|transfer)
  (has joined|will spend|joins us|join us|signs|signed|has left|has moved|will join)
`);

export const MEDICAL = phrases(`
  medicals?(?! (staff|team|department|advice|treatment|emergency|condition|issues?|reasons|attention))
`);

export const PERSONAL_TERMS = phrases(`
  (agree*|reach*|settle*) .. personal terms; personal terms .. (agreed|in place|done|settled|sorted)
  (agreed|agrees?) (on )?(contract )?terms with (PERSON|the player); agreed on player ('s )?side; PERSON .. (agreed|agrees) terms
  (agreement|agreed) with (the )?player; contract (already )?agreed; agreement .. on player ('s )?side
`);

export const OFFER = phrases(`
  (make|makes|made|submit*|send|sends|sent|lodge*|table|tables|tabled|launch*|present*|receive*|improve|increase) .. (bid|offer|proposal)s?
  (reject*|accept*|turn* down|rebuff*|refuse*|knock* back) .. (bid|offer|proposal)s?
  (bid|offer|proposal)s? .. (rejected|accepted|knocked back|turned down|submitted|sent|made|rebuffed|refused|received|on the table)
  CLUB (have )?(bid|offer|offered) AMOUNT; (agree|agrees|agreed|agreeing|strike|struck) .. (deal|fee|move|loan|transfer|package|sale)
  (agree|agrees|agreed) to (sign|sell|loan|pay); (deal|fee|move|loan|transfer|all) .. agreed
  (reach|reaches|reached|have|has) .. agreement; agreement .. (reached|done|in place|sealed|found)
  (verbal|full|total) agreement; deal (now )?(in place|done|sealed); done deal; here we go
  (signed|exchang*) .. documents; documents .. (signed|exchanged); (trigger*|activat*) .. clause; agreed? terms with CLUB
  (bid|offer|proposal) .. (was|is) worth
`);

/** Before a step, in its clause: the step has not happened. */
export const NOT_YET = preceding(`
  (no|not|never|nor|without|yet to|\\w+n't|deny|denies|denied|if|unless|once|until|before|whether|when|why|how) ([^ ,:]+ ){0,4}[^ ,:]+
  no; not; never; without; \\w+n't; if; once; before; when
  (could|may|might|would|should|can|will|must|to) (now |soon |also |be |have |finally |then ){0,2}(be|have|now|soon)
  could; may; might; would; should; can; will; must; to
  (close to|closing in on|close in on|near|nearing|verge of|brink of|consider*|prepar*|plan*|weigh*|ready|await*|waiting for|hope*|want*|seek*|expect*|push* for|work* on|can get|almost|nearly|all but)( [^ ,:]+){0,2}
`);
/** A medical counts once it is booked, so the future tense does not cancel it. */
export const NOT_BOOKED = preceding(`
  (no|not|never|nor|without|yet to|\\w+n't|if|unless|could|may|might|would|fail*|cancel*|planning|before)( [^ ,:]+){0,4}
`);
export const STILL_TO_COME = following(`
  (is |are |was |has |have )?(not|yet|still to|isn't|hasn't|soon|coming|expected|imminent|close|being planned|cancelled|postponed|failed)
  .. (in the next|this week|next week|soon); , (coming )?soon; .. (last (summer|year|season|month|january)|years? ago); .. (is|now) (almost|nearly|close|imminent)
`);
export const CALLED_OFF = following(
  "(is |was |has |have )?(been )?(not|yet|isn't|hasn't|cancelled|postponed|failed)",
);
export const FUTURE_INSIDE = phrases(
  'to be; will; not; no; yet; could; would; set to; close; almost; nearly',
);

export const COLLAPSE = phrases(`
  (deal|move|transfer|talks|negotiations) .. (off|collapse*|in doubt|on hold|(stall|stalls|stalled)|(falls?|fell|fallen) through|br(eak|oke)* down)
  (pull*|walk*) (out|away); not proceed*; won't (join|sign); will not (join|sign); (cancel*|fail*) .. medical
`);
