export type Check = (value: unknown) => boolean;

export const isText: Check = (value) => typeof value === 'string';
export const isCount: Check = Number.isFinite;
export const isInstant: Check = (value) => isText(value) && !Number.isNaN(Date.parse(`${value}`));

export function orNull(check: Check): Check {
  return (value) => value === null || check(value);
}

export function arrayOf(check: Check): Check {
  return (value) => Array.isArray(value) && value.every(check);
}

/** Checks data read back from the device, without a schema library in the bundle. */
export function objectWith(fields: Record<string, Check>): Check {
  const checks = Object.entries(fields);
  return (value) =>
    typeof value === 'object' &&
    value !== null &&
    checks.every(([name, check]) => check((value as Record<string, unknown>)[name]));
}
