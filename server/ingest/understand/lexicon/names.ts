import { wordSet } from './word-set';

/** Lower-case words inside a person's name. */
export const NAME_PARTICLES = wordSet(
  'van von de der den di da do dos das del della la le el al ter ten bin ben',
);

/** Given names that are also plain words, so that they can open a sentence as a name. */
export const PLAIN_GIVEN_NAMES = wordSet(`
  rob bill mark jack nick frank grant ray bob don ted ken pat rod drew guy jay terry bobby jimmy
`);

/** Given names that also open a question. */
export const QUESTION_OPENERS = wordSet('will can may');

/** Letters that a club's name may carry before or after it, as in SC Freiburg and Burnley FC. */
export const CLUB_AFFIXES = wordSet(`
  FC AFC CF SC AC AS SS SSC US SV SL FK SK NK BK IF CA CD CR RC RCD UD OGC KRC KAA RSC TSG FSV VfL VfB
`);

/** What a person is to a club. A name follows these, and a club's name comes before them. */
export const ROLE_WORDS = wordSet(`
  goalkeeper keeper goalie defender back midfielder playmaker winger forward striker attacker
  star ace talent youngster teenager wonderkid starlet prospect loanee international captain
  skipper player boss manager coach owner chairman chair president director executive chief
  legend hero icon veteran referee target signing duo trio pair
`);

export const YOUTH_WORDS = wordSet('teenager youngster wonderkid starlet prospect talent');

/** After a surname that is also a plain word, these show that it names a person. */
export const PERSON_VERBS = wordSet(`
  ruled scores scored signs signed joins joined says said admits insists confirms reveals hails
  praises suffers suffered injured injury returns sacked banned suspended fit nets
`);

/** Beside a foreign club's short name, such as Milan or Real, these show that it names the club. */
export const CLUB_VERBS = wordSet(
  'want have are sign bid agree eye target reject confirm beat head',
);
export const CLUB_PREPOSITIONS = wordSet('join joins joining against vs v');

/** Beside a surname, these show that it is a reporter's. */
export const REPORTING_WORDS = wordSet('to per via by reports reported claims writes understands');

/** A capitalised run that holds one of these names a place, a body or an event. */
export const NOT_IN_PERSON_NAMES = wordSet(`
  fc afc cf sc ac united utd city town county rovers wanderers athletic albion real sporting club
  dinamo dynamo olympique atletico deportivo racing inter union saint st san santa los las new
  stadium arena road lane ground street bridge village centre airport hotel hospital university
  school academy court league liga ligue serie bundesliga cup trophy shield championship premiership
  achilles kong rankings rules boys eagles games series open prix award awards ballon euro euros fifa uefa efl wsl mls var pgmol fa pfa psr
  sport sports news radio tv daily weekly podcast talk football soccer group holdings capital
  partners fund foundation association federation council police airways bank
  north south east west northern southern eastern western saudi
  monday tuesday wednesday thursday friday saturday sunday christmas
  january february march april june july august september october november december
`);

/** Capitalised words that stand beside a name without being part of it. */
export const NAME_NEIGHBOURS = wordSet(`
  sir mr dr ex secretary minister senior advisor everytime i im ceo cb rb lb pl ucl var uk us usa ok no deadline midfielder wonderkid loanee
  monday tuesday wednesday thursday friday saturday sunday
  january february march april june july august september october november december
`);

/** Only a title-case headline gives these a capital. */
export const SMALL_WORDS = wordSet('in to for as at of and on with from by is after over');

/** Before an unknown name, these suggest a club or a place. */
export const PLACE_CUES = wordSet('at in side club outfit giants joins joined join near the');

/** Names that hold a club's or a person's name and mean something else. */
export const LOOKALIKES = [
  'Buckingham Palace',
  'Chelsea Flower Show',
  'Alexandra Palace',
  'Sporting Director',
  'Sporting director',
  'San Antonio Spurs',
  'Newcastle Jets',
  'Newcastle Falcons',
  'Newcastle Red Bulls',
  'Leeds Rhinos',
  'Leicester Tigers',
  'Warrington Wolves',
  'Hull KR',
  'Hull FC',
  'Aston Martin',
  'Arsenal Tula',
  'Inter Miami',
  'Paris FC',
  'Canadian Premier League',
  'Scottish Premier League',
  'Indian Premier League',
  'Russian Premier League',
  'Ukrainian Premier League',
  'Egyptian Premier League',
  'Northern Premier League',
  'Premier League Darts',
  'Premier League 2',
];

/** A derby's name says which clubs a nickname beside it can mean. */
export const DERBIES: Record<string, string[]> = {
  'merseyside derby': ['liverpool', 'everton'],
  'manchester derby': ['man-utd', 'man-city'],
  'north london derby': ['arsenal', 'tottenham'],
};
