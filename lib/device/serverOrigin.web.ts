export function defaultServerOrigin(): string {
  return window.location.origin;
}
