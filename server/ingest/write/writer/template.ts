import { withParticle, type Particle } from '../korean';

export type Slots = Record<string, string | undefined>;

const PARTICLES: Record<string, Particle> = {
  이: '이/가',
  은: '은/는',
  을: '을/를',
  와: '와/과',
  으로: '으로/로',
};

const SLOT = /\{(\w+)(?::([가-힣]+))?\}/g;

function fillSlots(template: string, slots: Slots): string | undefined {
  let complete = true;
  const text = template.replace(SLOT, (_, name: string, mark?: string) => {
    const value = slots[name];
    complete &&= !!value;
    if (value && mark === '이다') return `${withParticle(value, '이/가').replace(/가$/, '')}다`;
    const particle = mark && PARTICLES[mark];
    return value && particle ? withParticle(value, particle) : (value ?? '');
  });
  return complete ? text : undefined;
}

/**
 * Fills a template, or gives undefined when it needs a fact that is missing.
 *
 *   {fee}       a slot             {person:을}   the same, with the particle that fits it
 *   [{to}에 ]   left out if empty  a | b         the first that can be filled
 */
export function fill(template: string | undefined, slots: Slots): string | undefined {
  for (const choice of template?.split(' | ') ?? []) {
    const parts = choice
      .split(/[[\]]/)
      .map((part, index) => fillSlots(part, slots) ?? (index % 2 === 1 ? '' : undefined));
    if (!parts.includes(undefined)) return parts.join('');
  }
  return undefined;
}

/** Each sentence that has its facts, in order. */
export function fillEach(templates: string[], slots: Slots): string[] {
  return templates.flatMap((template) => fill(template, slots) ?? []);
}
