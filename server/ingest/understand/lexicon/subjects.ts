import { following, preceding } from './phrases';

const LIST = '((CLUB|COUNTRY) (, |and )?){0,3}';

export const PAST_CLUB_BEFORE = preceding(`
  (former|ex|old|one time)( club| side| team)? ${LIST}(CLUB|COUNTRY) (and|,); (former|ex|old|one time)( club| side| team)?
  (spells?|stints?|time|days|career|years) (at|with); since leaving; (after|since|following) being sacked by
  played for; (like|unlike|than)
`);
export const PAST_CLUB_AFTER = following(
  '(and (CLUB|COUNTRY) )?old boy; spell; stint; days; sacking',
);
export const LEGEND_AFTER = following('(and (CLUB|COUNTRY) )?(legend|icon|great)');

export const OPPONENT_BEFORE = preceding(`
  against; vs?; versus; (trip|visit|defeat|loss) (to|of|at|by); (face|faces|facing|host|hosts|hosting|play|visit)
  (ahead of|before); (win|victory|draw|clash|game|match|tie|meeting|derby) (over|at|with)
`);
export const OPPONENT_AFTER = following(
  'game; clash; trip; match; tie; test; showdown; fixture; visit; opener',
);

/** A club that lost the race, or only might have joined it. */
export const RIVAL_BEFORE = preceding('ahead of; (turned|turning|turns) down');

export const RIVAL_AFTER = following(
  '(pull|pulled|drop|dropped) out; (miss|missed) out; (were|had) also; paid',
);

export const SIDE_PERSON_BEFORE = preceding(`
  (replace|replaces|replacing|succeed|succeeds|succeeding|replacement for|successor to|cover for|alternative to)
  (under|after|following|despite|like|than|alongside|without|writes|writer|pundit|expert|by|from); (spoke|spoken|speaking|talked) (to|with)
  (son|brother|father) of; not only; \\|
`);
export const SIDE_PERSON_AFTER = following(`
  ('s )?(replacement|successor|heir|alternative|era|column|analysis); 's (side|team|men|squad|CLUB|plans)
`);

export const SPEAKER_AFTER = following(`
  (on|about) .. PERSON; : " .. PERSON; .. (concerned|delighted|impressed|pleased) .. PERSON;   (lauds|says|said|tells|told|hails|praises|backs|defends|confirms|reveals|admits|insists|explains|urges|warns|criticises|slams|believes|claims|wants)
`);
export const OPENS_WITH_SPEAKER = following(
  'PERSON (: "|on|when asked|says|confirms|backs|insists|admits)',
);
export const SPEAKER_BEFORE = preceding('says; said; claims; insists; admits; -; according to');

export const STAFF_BEFORE = preceding(`
  BOSS; owner; chairman; chair; president; director; executive; ceo; chief; agent; pundit; referee; ref; guru; scout; analyst; assistant; doctor
`);
export const STAFF_AFTER = following(`
  .. (sacked|appointed|(steps|stepped) down); .. (as|new|next|named|becomes) .. (BOSS|director); : .. BOSS; .. (sporting|technical) director
`);
export const PLAYER_BEFORE = preceding("ROLE; loanee; signing; year old; CLUB 's");
export const PLAYER_AFTER = following(': .. ROLE; , (\\d\\d|who); scor*');

export const JOINED_BEFORE = preceding("PERSON (,|and|or|, and)( (CLUB|COUNTRY)( 's)?)?( ROLE)?");

export const CITING_BEFORE = preceding(`
  according to( the)?; (as )?per; via; (reported|revealed|confirmed) by; reports?( from| in)?; says; writes; source :
`);
export const CITING_AFTER = following(`
  (has |have |is |are )?(first )?(report|reports|reported|reporting|says|claims?|reveals?|revealed|understands?|confirms|called)
  and REPORTER (report|reported|say|claim)
`);

/** An account that the glossary lacks, credited for a report. */
export const CITED_HANDLE =
  /(?<=\b(?:per|via|according to|reported by|revealed by) )@\w+|@\w+(?= (?:has )?(?:reports?|reported|called)\b)/;
