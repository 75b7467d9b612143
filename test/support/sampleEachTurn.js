/**
 * Runs `task` with a clock that makes every time slice due at once. Resolves to the values of
 * `getSample()` on each turn of the event loop that occurs before the task ends.
 */
export async function sampleEachTurn(task, getSample = () => null) {
  let now = Date.now();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 100));
  const samples = [];
  const timer = setInterval(() => samples.push(getSample()), 0);
  try {
    await task();
    return samples;
  } finally {
    clearInterval(timer);
    clock.mockRestore();
  }
}
