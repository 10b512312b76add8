import { compileGrammar } from '../parser/grammar';
import { absences } from './absences';
import { adjuncts } from './adjuncts';
import { bids } from './bids';
import { common } from './common';
import { contracts } from './contracts';
import { deals } from './deals';
import { managers } from './managers';
import { moves } from './moves';
import { notices } from './notices';
import { results } from './results';
import { rumours } from './rumours';
import { shorthand } from './shorthand';
import { surroundings } from './surroundings';
import { terms } from './terms';

const ANY_SUBJECT = [common, surroundings, adjuncts];
const DEALS = [deals, terms, moves, bids, rumours, shorthand, contracts, managers];

export const GRAMMAR = compileGrammar([...ANY_SUBJECT, ...DEALS, absences, notices, results]);
