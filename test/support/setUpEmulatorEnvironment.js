// The Admin SDK reads these variables when it is constructed, so this must run before any import
// from functions/. Otherwise that SDK would look for a real project's credentials.
import { getAdminEnvironment, getStack } from '../../dev/backend/stack.mjs';

Object.assign(process.env, getAdminEnvironment(getStack()));
