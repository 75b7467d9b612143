import * as v from 'valibot';
import {
  errorLabelSchema,
  MAX_FRAME_COUNT,
  MAX_FRAME_LENGTH,
} from '../../common/crashReportSchema';
import { redactMessage } from './redactMessage';

// Hermes and V8 both write `at name (location:line:column)`; V8 may omit the name and brackets.
const FRAME_PATTERN = /^\s*at (?:([^(]+) \()?([^(]*):(\d+):(\d+)\)?$/;
const MAX_STACK_LINE_LENGTH = 1000;

function formatFrame([, functionName = 'anonymous', location, line, column]) {
  const fileName = location.split('?')[0].split('/').at(-1).replace('address at ', '');
  return `at ${functionName} (${fileName}:${line}:${column})`.slice(0, MAX_FRAME_LENGTH);
}

function parseStack({ stack, message }) {
  return String(stack)
    .replace(String(message), '')
    .split('\n', MAX_FRAME_COUNT + 1)
    .slice(1)
    .map((line) => FRAME_PATTERN.exec(line.slice(0, MAX_STACK_LINE_LENGTH)))
    .filter(Boolean)
    .map(formatFrame);
}

/** An error's type, redacted message and stack frames. */
export function describeError(error) {
  if (!(error instanceof Error)) {
    return { name: 'NonError', code: null, message: '', stack: [] };
  }
  return {
    name: v.is(errorLabelSchema, error.name) ? error.name : 'Error',
    code: v.is(errorLabelSchema, error.code) ? error.code : null,
    message: redactMessage(String(error.message)),
    stack: parseStack(error),
  };
}
