import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { getToday, isFullDate, isValidPartialDate } from '../../common/format/dates';
import { UserFacingError } from '../../common/errors';
import { answerQuestion, formatMessageText } from '../../guide/services/answerQuestion';
import { applyImport } from '../../hills/services/logImport/applyImport';
import { readLogFile } from '../../hills/services/logImport/logTable';
import { inferImportOptions, matchRows } from '../../hills/services/logImport/matchRows';
import { awardBadges } from '../../profile/services/achievements/awardBadges';
import { createGuideSources } from '../../test/support/guideSources';
import { openHillLog } from '../../test/support/hillLog';
import { openPickedFile, printJson } from './io';

function parseOptions(args) {
  try {
    return parseArgs({
      args,
      options: { log: { type: 'string' }, today: { type: 'string', default: getToday() } },
    }).values;
  } catch (error) {
    throw new UserFacingError(`${error.message}\nUsage: ask --log FILE --today DATE`);
  }
}

async function importLog(log, filePath) {
  const file = await openPickedFile(filePath);
  const table = await readLogFile(file);
  const rows = await matchRows(table, inferImportOptions(table));
  await applyImport({
    ...log,
    importId: 'inspect',
    name: file.name,
    matchedRows: rows.filter((row) => row.hillId),
  });
  await log.waitForWrites();
  await awardBadges(log.database);
}

export default {
  async ask(args) {
    const { log: filePath, today } = parseOptions(args);
    if (!isFullDate(today) || !isValidPartialDate(today)) {
      throw new UserFacingError(`--today must be a date such as 2027-01-07, not "${today}".`);
    }
    const log = await openHillLog();
    if (filePath !== undefined) {
      await importLog(log, filePath);
    }
    const sources = createGuideSources(log, { today });
    let context;
    for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
      const result = line.trim() ? await answerQuestion(line.trim(), sources, context) : null;
      context = result?.context;
      if (result) {
        const { message, hillIds, period } = result;
        printJson({ kind: message.kind, text: formatMessageText(message), hillIds, period });
      }
    }
  },
};
