import { existsSync } from 'node:fs';
import { resolveDataPath } from '../../scripts/dataDirectory.mjs';

export { resolveDataPath };

/** `describe` where FELLMARK_DATA exists and `describe.skip` elsewhere. Read files inside tests. */
export const describeWithRealData = existsSync(resolveDataPath('hills')) ? describe : describe.skip;
