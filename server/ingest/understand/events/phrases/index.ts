import { compileGrammar } from '../parser/grammar';
import { absences } from './absences';
import { asides } from './asides';
import { bids } from './bids';
import { common } from './common';
import { contracts } from './contracts';
import { cupDraws } from './cup-draws';
import { deals } from './deals';
import { discipline } from './discipline';
import { fragments } from './fragments';
import { harms } from './harms';
import { headlines } from './headlines';
import { injuries } from './injuries';
import { managers } from './managers';
import { matchReports } from './match-reports';
import { moves } from './moves';
import { pursuits } from './pursuits';
import { reporters } from './reporters';
import { notices } from './notices';
import { results } from './results';
import { rumours } from './rumours';
import { shorthand } from './shorthand';
import { stances } from './stances';
import { surroundings } from './surroundings';
import { terms } from './terms';

export const GRAMMAR = compileGrammar([
  common,
  surroundings,
  terms,
  deals,
  fragments,
  moves,
  bids,
  pursuits,
  rumours,
  shorthand,
  reporters,
  stances,
  headlines,
  asides,
  contracts,
  managers,
  harms,
  absences,
  injuries,
  discipline,
  results,
  cupDraws,
  matchReports,
  notices,
]);
