const OFFSET_STORAGE_KEY = 'simulator.clockOffsetMs';

/**
 * Makes `Date.now` run ahead of real time, and returns the function that advances it. Fast playback
 * needs this to keep speeds true. The offset survives a reload, so the clock never goes back.
 */
export function installSimulatedClock(): (durationMs: number) => void {
  let offsetMs = 0;

  function advanceClock(durationMs: number): void {
    if (durationMs === 0) return;
    if (offsetMs === 0) {
      const getRealNowMs = Date.now.bind(Date);
      Date.now = () => getRealNowMs() + offsetMs;
    }
    offsetMs += durationMs;
    sessionStorage.setItem(OFFSET_STORAGE_KEY, String(offsetMs));
  }

  advanceClock(Number(sessionStorage.getItem(OFFSET_STORAGE_KEY)));
  return advanceClock;
}
