// Usage: npm run -s inspect -- VERB [ARGUMENT...]
import { UserFacingError } from '../../common/errors';

// Each module exports its verbs as functions of the command-line arguments.
const MODULES_BY_VERB = {
  lists: () => import('./hills'),
  log: () => import('./hills'),
  track: () => import('./walks'),
  route: () => import('./routes'),
  round: () => import('./routes'),
  gear: () => import('./gear'),
  ask: () => import('./guide'),
};

async function runVerb([verb, ...verbArguments]) {
  if (!Object.hasOwn(MODULES_BY_VERB, verb)) {
    throw new UserFacingError(
      `Unknown verb "${verb}". Use: ${Object.keys(MODULES_BY_VERB).join(', ')}.`,
    );
  }
  const { default: verbs } = await MODULES_BY_VERB[verb]();
  await verbs[verb](verbArguments);
}

runVerb(process.argv.slice(2)).catch((error) => {
  console.error(error instanceof UserFacingError ? error.message : error);
  process.exitCode = 1;
});
