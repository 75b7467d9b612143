import * as v from 'valibot';
import { createTextSchema } from './schemas';

export const MAX_FRAME_COUNT = 30;
export const MAX_FRAME_LENGTH = 200;
export const MAX_MESSAGE_LENGTH = 300;

export const errorLabelSchema = v.pipe(v.string(), v.regex(/^[A-Za-z][\w/-]{0,59}$/));

/** All that a crash report may hold. It has no field for an account. */
export const crashReportSchema = v.strictObject({
  id: v.pipe(v.string(), v.uuid()),
  name: errorLabelSchema,
  code: v.nullable(errorLabelSchema),
  message: v.pipe(v.string(), v.maxLength(MAX_MESSAGE_LENGTH), v.regex(/^\D*$/)),
  stack: v.pipe(v.array(createTextSchema(MAX_FRAME_LENGTH)), v.maxLength(MAX_FRAME_COUNT)),
  isFatal: v.boolean(),
  appVersion: createTextSchema(40),
  platform: createTextSchema(40),
  occurredAt: v.number(),
});
