/** A pause this long ends a gesture. */
const PAUSE_MS = 140;
/** Time for a page to arrive before the same gesture may turn another. */
const TURN_MS = 450;
const LEAST_TRAVEL = 12;
const NOTCH = 50;

/**
 * Makes a function that turns wheel events into steps of -1, 0 or 1. A trackpad keeps sending
 * ever smaller events after the fingers have lifted, and those must not turn another page.
 */
export function createWheelStepper(): (delta: number, at: number) => number {
  let last = { delta: 0, at: -Infinity };
  let steppedAt: number | null = null;
  let travel = 0;

  return (delta, at) => {
    const [size, lastSize] = [Math.abs(delta), Math.abs(last.delta)];
    const pushedAgain =
      size > lastSize * 1.5 + LEAST_TRAVEL || (size >= NOTCH && size === lastSize);
    const turned = steppedAt !== null && at - steppedAt > TURN_MS;
    if (at - last.at > PAUSE_MS || delta * last.delta < 0 || (turned && pushedAgain)) {
      [steppedAt, travel] = [null, 0];
    }
    last = { delta, at };
    travel += delta;
    if (steppedAt !== null || Math.abs(travel) < LEAST_TRAVEL) return 0;
    steppedAt = at;
    return Math.sign(travel);
  };
}
