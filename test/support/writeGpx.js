import { runToCompletion } from '../../common/steps';
import { writeGpxInSteps } from '../../common/trackFiles/writeGpx';

/** A whole GPX document, as one string. */
export function writeGpx(track) {
  const pieces = [];
  runToCompletion(writeGpxInSteps(track, (text) => pieces.push(text)));
  return pieces.join('');
}
