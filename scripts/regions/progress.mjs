/** Returns `reportProgress(step, fraction)`, which prints each step and every quarter of it. */
export function createProgressReporter(label) {
  let lastLine;
  return function reportProgress(step, fraction = 0) {
    const percentage = Math.floor(fraction * 4) * 25;
    const line = percentage > 0 ? `${label}: ${step} ${percentage}%` : `${label}: ${step}`;
    if (line !== lastLine) {
      lastLine = line;
      console.log(line);
    }
  };
}
