import * as v from 'valibot';
import { defineCallable } from './endpoints';

/**
 * One function for several operations, so that a second step finds a warm instance. An operation
 * is `{ input?, handle }`, where `input` holds valibot schemas by field name.
 */
export function defineOperations({ requiresAuth }, operations) {
  const schemas = Object.entries(operations).map(([name, { input }]) =>
    v.object({ operation: v.literal(name), ...input }),
  );
  return defineCallable({ schema: v.variant('operation', schemas), requiresAuth }, (call) =>
    operations[call.data.operation].handle(call),
  );
}
