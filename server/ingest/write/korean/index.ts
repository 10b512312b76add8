export { amountInKorean, amountParts } from './amounts';
export { particleAfter, withParticle, type Particle } from './particles';
export { trimToSummary } from './sentences';
