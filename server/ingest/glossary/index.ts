export { clubRef } from './club-ref';
export { findClub, findPerson } from './find';
export { foldName } from './fold-name';
export { loadGlossary } from './load';
export { withPeople, type PersonAddition } from './people';
