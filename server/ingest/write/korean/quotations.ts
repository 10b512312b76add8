/** A single mark inside a Latin word is an apostrophe. A double one that never closes runs on. */
const QUOTATION =
  /"[^"]*"?|“[^”]*”?|「[^」]*」|(?<![A-Za-z])['‘](?:[^'‘’]|(?<=[A-Za-z])['’](?=[A-Za-z]))+['’](?![A-Za-z])/g;

/** The text with its quotations blanked out, so that offsets still hold. */
export function outsideQuotations(korean: string): string {
  return korean.replace(QUOTATION, (quotation) => `"${' '.repeat(quotation.length - 1)}`);
}

/** The words of each quotation, without their marks. */
export function quotationsIn(korean: string): string[] {
  return [...korean.matchAll(QUOTATION)].map(([quotation]) =>
    quotation.slice(1).replace(/["”」'’]$/, ''),
  );
}
