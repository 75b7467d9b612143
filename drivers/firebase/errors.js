import { CloudError } from '../../common/cloudError';

// Firestore Lite reports a failed fetch as `unknown`.
const OFFLINE_CODES = ['unknown', 'deadline-exceeded', 'cancelled', 'network-request-failed'];
const REFUSAL_CODES = [
  ...['permission-denied', 'unauthenticated', 'invalid-argument', 'failed-precondition'],
  ...['not-found', 'already-exists', 'out-of-range'],
];

// The Functions SDK reports a failed fetch as `internal`, with HTTP status 0 ending the message.
const isUnansweredCall = (error) =>
  error.code === 'functions/internal' && error.message.endsWith('[0]');

function classifyError(error, code) {
  if (error.details?.userMessage) {
    return ['unavailable', 'internal', 'deadline-exceeded'].includes(code) ? 'server' : 'refused';
  }
  if (OFFLINE_CODES.includes(code) || isUnansweredCall(error)) {
    return 'offline';
  }
  return REFUSAL_CODES.includes(code) ? 'refused' : 'server';
}

export function toCloudError(error) {
  if (error instanceof CloudError) {
    return error;
  }
  const code = String(error.code ?? 'internal').replace(/^\w+\//, '');
  return new CloudError(classifyError(error, code), {
    code,
    message: error.details?.userMessage,
    details: error.details,
    cause: error,
  });
}
