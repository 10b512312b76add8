import type { Source } from '../source';
import { DESCRIBES } from './names';
import { isMarked, partiesOf, type Party, SUBJECT, TITLE_KO } from './parties';

const OBJECT = /^(?:[을를]|에게?) /;
const OBLIQUE = /^(?:[을를의]|에게?|에서|으?로(?:부터)?) /;
const COMES_FROM = /^(?:에서|으?로부터) /;
const GOES_TO = /^(?:으?로 |행)/;
const SELLS = /\b(?:from|leaves?|leaving|left) $/;
const BUYS = /\b(?:joins?|joined|joining|(?:move|moves|moved|switch|transfer) to) $/;
/** After one of these, a name may be the subject of a clause of its own, or of a turned one. */
const STARTS_A_CLAUSE =
  /\b(?:by|as|but|and|after|before|while|when|if|because|since|until|that|why|how|vs?|sa(?:ys?|id)|believes?|thinks?|claims?|insists?|admits?|reveals?|hopes?|feels?|fears?|expects?)\b|[:;,"“‘–—]| [-']/i;
/** Verbs that Korean may tell from the other side: "A lose to B" as B가 A를 꺾었다. */
const HAS_A_CONVERSE =
  /\b(?:los[et]s?|f[ae]lls?|receiv\w+|gets?|got|faces?|meets?|plays?|hosts?|trails?|owes?|impress\w*|interests?|attracts?|suffers?|(?:is|are|was|were|been) \w+ed|\d+[-–]\d+)\b/i;
const TOPIC = /^[은는] /;
const SPEAKS =
  /^,? (?:ha[sv]e? )?(?:sa(?:ys?|id)|reports?|claims?|reveal\w+|told|believes?|insists?|admits?|writes)\b/;
const SPEAKS_NEXT =
  /[,'"”’] (?:sa(?:ys|id)|reveals|claims|insists|admits|writes|according to)\b| [-–|] /;
const SPEAKS_KO = /^[이가] (?:\S*[^고\s] )?(?:말|밝|전[했한]|주장|덧붙|인정|설명|강조|보도)/;
/** The other is the agent, the source, or one of a pair or a list. */
const MAY_LEAD = /\b(?:by|from|for)\b[^,]*$|^(?:,| and| vs?| or)? $|[:;]/;
const AGENT = /^ (?:(?:is|are|was|were|has been|have been) )?\w+(?:ed|en) by $/;
const PASSIVE_KO = /당[하했한]|받[았는은]|[됐된되졌]|패[하했한배]/;

function reversedMove(parties: Party[]): Party | undefined {
  return parties.find((party) => {
    const isSeller = SELLS.test(party.before);
    if (party.kind !== 'club' || !(isSeller || BUYS.test(party.before))) return false;
    const [right, wrong] = isSeller ? [COMES_FROM, GOES_TO] : [GOES_TO, COMES_FROM];
    return isMarked(party, wrong) && !isMarked(party, right);
  });
}

/** The one of its own kind whom the Korean makes the subject, in the place of the original's. */
function usurperOf(subject: Party, others: Party[], text: string): Party | undefined {
  if (isMarked(subject, SUBJECT)) return undefined;
  return others.find((other) => {
    const between = text.slice(subject.end, other.start);
    if (other.entry === subject.entry || other.kind !== subject.kind) return false;
    if (STARTS_A_CLAUSE.test(between) || HAS_A_CONVERSE.test(between)) return false;
    if (!isMarked(other, SUBJECT)) return false;
    if (subject.kind === 'club') {
      return isMarked(subject, OBLIQUE) || /^ (?:have|has|are|want|will)\b/.test(between);
    }
    // In "Slot wants Salah to stay", Salah is a subject too, but Slot is never an object.
    return isMarked(subject, OBJECT) && !/\bfrom $/.test(between);
  });
}

/**
 * The one whom the Korean opens with as its topic, when the original opens with another. A speaker
 * may come first in either language, and two who act together in either order.
 */
function topicThief(subject: Party, others: Party[], text: string): Party | undefined {
  if (isMarked(subject, TOPIC) || isMarked(subject, SPEAKS_KO) || subject.placeKo < 0) return;
  return others.find((other) => {
    const between = text.slice(subject.end, other.start);
    if (other.kind !== subject.kind || other.placeKo >= subject.placeKo) return false;
    const isSpeaker = SPEAKS_NEXT.test(between) || SPEAKS.test(other.after);
    const mayLead = isSpeaker || MAY_LEAD.test(between) || HAS_A_CONVERSE.test(between);
    return !mayLead && TOPIC.test(other.afterKo[0]?.replace(TITLE_KO, '') ?? '');
  });
}

/** "A was beaten by B", told as A가 B를 꺾었다. */
function isTurnedPassive(subject: Party, agent: Party, korean: string): boolean {
  const isActive = isMarked(agent, /^[을를] /) && !PASSIVE_KO.test(korean);
  return AGENT.test(subject.after) && isMarked(subject, SUBJECT) && isActive;
}

/** Who does what to whom, as far as the particles after two clubs or two people show it. */
export function roleFault(source: Source, korean: string): string | null {
  const parties = partiesOf(source, korean);
  const moved = reversedMove(parties);
  if (moved) return `the move to or from ${moved.entry.name} is reversed`;

  // In "Liverpool boss Slot praises Salah", the club only describes the subject.
  const isDescribed = parties[0]?.kind === 'club' && DESCRIBES.test(parties[0].after);
  const [subject, ...others] = parties.slice(isDescribed ? 1 : 0);
  if (!subject || parties[0]?.start !== 0 || /^['’]/.test(subject.after)) return null;
  const [next] = others;
  const usurper =
    next && isTurnedPassive(subject, next, korean)
      ? next
      : (usurperOf(subject, others, source.text) ?? topicThief(subject, others, source.text));
  return usurper ? `${subject.entry.name} and ${usurper.entry.name} changed places` : null;
}
