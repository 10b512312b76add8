import { compileGrammar } from '../parser/grammar';
import { common } from './common';
import { contracts } from './contracts';
import { deals } from './deals';
import { discipline } from './discipline';
import { injuries } from './injuries';
import { managers } from './managers';
import { moves } from './moves';
import { results } from './results';
import { surroundings } from './surroundings';
import { terms } from './terms';

export const GRAMMAR = compileGrammar([
  common,
  surroundings,
  terms,
  deals,
  moves,
  contracts,
  managers,
  injuries,
  discipline,
  results,
]);
