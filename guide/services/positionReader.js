const POSITION_TIMEOUT_MS = 10_000;
// An emergency answer must not wait for GPS.
const URGENT_POSITION_TIMEOUT_MS = 2000;
const MAX_RECORDED_FIX_AGE_MS = 30_000;

/** Returns GuideSources' `getPosition`, which resolves to a fix or null and never rejects. */
export function createPositionReader({ location, recorder, onError }) {
  async function requestFix() {
    try {
      return (await location.requestPermission()) === 'granted'
        ? await location.getCurrentPosition()
        : null;
    } catch (error) {
      onError(error);
      return null;
    }
  }

  return async function getPosition({ isUrgent = false } = {}) {
    const { position: recordedFix, positionReceivedAt } = recorder.getState();
    if (recordedFix && Date.now() - positionReceivedAt <= MAX_RECORDED_FIX_AGE_MS) {
      return recordedFix;
    }
    let timer;
    const timeout = new Promise((resolve) => {
      timer = setTimeout(
        () => resolve(null),
        isUrgent ? URGENT_POSITION_TIMEOUT_MS : POSITION_TIMEOUT_MS,
      );
    });
    const fix = await Promise.race([requestFix(), timeout]);
    clearTimeout(timer);
    // An emergency answer gives the age of its fix, so there an old one is better than none.
    return fix ?? (isUrgent ? recordedFix : null);
  };
}
