import type { Source } from '../source';
import { figureFault } from './figures';
import { formFault } from './form';
import { meaningFault } from './meaning';
import { nameFault } from './names';

/** Why the Korean cannot be published for this sentence, or null when no check objects. */
export function faultOf(source: Source, korean: string): string | null {
  return (
    formFault(source, korean) ??
    figureFault(source, korean) ??
    nameFault(source, korean) ??
    meaningFault(source, korean)
  );
}
