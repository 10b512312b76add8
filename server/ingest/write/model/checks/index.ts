import type { Source } from '../source';
import { amountFault } from './amounts';
import { completionFault } from './completion';
import { figureFault } from './figures';
import { junkFault, styleFault } from './form';
import { meaningFault } from './meaning';
import { nameFault } from './names';
import { resultFault } from './results';
import { roleFault } from './roles';

const CHECKS = [
  junkFault,
  styleFault,
  amountFault,
  figureFault,
  nameFault,
  roleFault,
  resultFault,
  meaningFault,
  completionFault,
];

/** Why the Korean cannot be published for this sentence, or null when no check objects. */
export function faultOf(source: Source, korean: string): string | null {
  for (const check of CHECKS) {
    const fault = check(source, korean);
    if (fault) return fault;
  }
  return null;
}
