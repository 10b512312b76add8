import { clubManagedBy } from '../judge/league';
import {
  differ,
  sameSide,
  type Absence,
  type Deal,
  type Figure,
  type Notice,
  type Side,
} from './event';
import { isDeparture } from './kinds';
import { sideOf, type ParsedPost } from './parse-post';
import type { Facts } from './parser/facts';
import type { Passage } from './parser/passages';
import { anyOf } from './parser/tokens';
import { canBe, clubsIn, describe, peopleIn, scopeOf } from './people';
import { UNSAID } from './phrases/sides';
import { isRecalled, settle } from './settle';

const isReplacement = anyOf('replacement|successor|cover');

/** Whom "the Ajax midfielder" in the main clause can mean: the label's person, or the lead sentence's. */
function referentOf(
  post: ParsedPost,
  source: Passage,
  facts: Facts,
  role: Figure,
): Figure | undefined {
  const { topic } = post.label;
  const others = post.passages.filter((passage) => passage.sentence === source.sentence);
  const words = others.flatMap(({ tokens }) => tokens);
  if (facts.speaker && !role.position && facts.kind !== 'absence') return facts.speaker;
  const led =
    source.sentence.role === 'headline' && !post.isColumn ? post.lead?.passages[0]?.facts : null;
  const agreed =
    led?.person?.name && (topic ? topic.name === led.person.name : led.kind === facts.kind);
  // "X injury: Leeds want striker" wants any striker but X.
  const clues =
    role === UNSAID ||
    (role.club ??
      role.formerClub ??
      role.country ??
      role.age ??
      facts.from ??
      facts.partner ??
      facts.otherClubs);
  const seeks =
    facts.kind === 'move' && facts.lead === 'buyer' && !(facts.step === 'done' && !facts.mood);
  const vague = (seeks && !clues) || (words.some(isReplacement) && !facts.predecessor);
  const person = agreed ? led.person : vague ? undefined : topic;
  // Whoever the sentence names apart is not the one that it only describes, and "him" is the last one named.
  const earlier = others.slice(0, others.indexOf(source)).flatMap(({ tokens }) => peopleIn(tokens));
  const isElsewhere =
    earlier.some(({ job }) => !job) || (post.isColumn && source.sentence.role === 'body');
  const namedApart = isElsewhere || peopleIn(words).some(({ name }) => name === person?.name);
  return person && !namedApart && canBe(role, person) ? describe(person, [role]) : undefined;
}

const clubIdOf = (person: Figure | undefined, post: ParsedPost): string | null | undefined =>
  person?.club?.entry?.id ??
  (person?.entry &&
    (clubManagedBy(person.entry, post.reading.post.postedAt) ?? person.entry.clubId));

/** An opinion is not an event. People speak for themselves, and managers for their clubs and their injured. */
function isHearsay(facts: Facts, post: ParsedPost): boolean {
  const { speaker, asserted, person, kind, club, from, to } = facts;
  if (!speaker || !asserted || speaker.name === person?.name) return false;
  const ownId = clubIdOf(speaker, post);
  const isOwnClub =
    !!ownId && [club, from, to, person?.club].some((side) => side?.entry?.id === ownId);
  return !speaker.job || !(kind === 'absence' || (isOwnClub && !person?.job));
}

/** The club that the post names or tags anywhere, where the glossary bears out that it is his. */
function ownClubOf(
  { person, speaker }: Facts,
  post: ParsedPost,
  passages = post.passages,
): Side | undefined {
  const { topicClub } = post.label;
  const tagged = post.reading.taggedClubs.map(sideOf);
  const named = passages.flatMap(({ tokens }) => [
    ...clubsIn(tokens),
    ...peopleIn(tokens).flatMap(({ club }) => club ?? []),
  ]);
  const listed = clubIdOf(person, post) ?? clubIdOf(speaker, post);
  if (listed) return [...named, ...tagged, topicClub].find((side) => side?.entry?.id === listed);
  return topicClub ?? (tagged.length === 1 ? tagged[0] : undefined);
}

/** Gives the clause the club that it leaves unsaid: the announcer's, the label's, or the person's own. */
function withImpliedClub(facts: Facts, source: Passage, post: ParsedPost): Facts {
  const { kind = 'move', lead, step, role, club, to, from, backer } = facts;
  const { postingClub } = post.reading;
  const announcer = facts.announcer ?? (postingClub ? sideOf(postingClub) : undefined);
  const official = postingClub ? true : facts.official;
  const { topicClub } = post.label;
  const alone = clubsIn(source.tokens).every(
    (side) => sameSide(side, topicClub) || sameSide(side, from),
  );
  const labelled = alone && !post.isColumn ? topicClub : undefined;
  if (club ?? role?.club) return { ...facts, official };
  if (backer) return { ...facts, club: ownClubOf({ person: backer }, post) };
  if (lead && lead !== 'person') return { ...facts, official, club: announcer ?? topicClub };
  if (kind === 'move' || kind === 'appointment') {
    // A club announces its own business: "Leeds confirm X has joined Hull" is a Leeds player leaving.
    if (differ(to, announcer)) return { ...facts, official, from: from ?? announcer };
    const arrives = kind === 'appointment' || (step === 'done' && differ(from, labelled));
    const implied = announcer ?? (arrives ? labelled : undefined);
    return { ...facts, official, to: to ?? (sameSide(implied, from) ? undefined : implied) };
  }
  const leavesJob = isDeparture(kind) && !!(role ?? facts.person?.job);
  const own =
    announcer ?? facts.person?.club ?? (leavesJob ? labelled : undefined) ?? ownClubOf(facts, post);
  return { ...facts, official, club: from || (!facts.person && !announcer) ? undefined : own };
}

/** The clause as a story's main point, with whatever the post says of its person. */
export function mainClaim(post: ParsedPost, source: Passage): Deal | Absence | Notice | null {
  const { facts: clause } = source;
  if (!clause?.kind || isRecalled(clause)) return null;
  const said = clause.person;
  const named = said?.name === null ? referentOf(post, source, clause, said) : said;
  const own = post.sentences.find(({ sentence }) => sentence === source.sentence)?.label;
  // "A Pundit: Leeds will sign X" is the pundit talking.
  const isQuoted = own?.topic && named && own.topic.name !== named.name && !post.isColumn;
  const quoted: Facts = isQuoted ? { speaker: own.topic, asserted: true } : {};
  const { official, hereWeGo, hedged, relayed } = { ...post.label, ...own };
  const marks: Facts = post.isColumn
    ? { gossip: true, hedged: true }
    : { official, hereWeGo, hedged, relayed };
  const facts = { ...marks, ...quoted, ...clause, person: named };
  if ((said && !named) || isHearsay(facts, post)) return null;

  const { sure } = scopeOf(post, facts, source);
  const roles = sure.flatMap((passage) => {
    const [first] = passage.tokens;
    const role =
      passage.facts?.person ??
      (first?.type === 'ROLE' && passage === post.lead?.passages[0] ? first.value : undefined);
    // Further down, "Leeds also want Hull youngster" brings in somebody new.
    const isObject = passage.facts?.kind && passage.facts.lead !== 'person';
    return role &&
      !(isObject && passage.sentence !== post.lead?.sentence && passage.sentence.role === 'body')
      ? role
      : [];
  });
  const mentions = post.sentences.flatMap(({ tokens }) => peopleIn(tokens));
  const person = named && describe(named, [...mentions, ...roles]);
  // Two clubs that deal with each other leave no room for a third as his own.
  const hasBothSides = clause.lead === 'party' && !!(clause.partner ?? clause.otherClubs);
  const listed = hasBothSides ? undefined : ownClubOf({ person }, post, sure);
  const home = person && !post.isColumn ? (clause.home ?? listed) : undefined;
  return settle(withImpliedClub({ ...facts, person, home }, source, post), person);
}
