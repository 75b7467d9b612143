import { UserFacingError } from './errors';

const DEFAULT_MESSAGES = {
  offline: 'No connection. Try again when you have signal.',
  refused: 'Fellmark’s server did not accept that.',
  server: 'Fellmark’s server had a problem. Please try again shortly.',
};

/** A failed request. With `kind` offline or server, the request may still have taken effect. */
export class CloudError extends UserFacingError {
  /** @param {'offline'|'refused'|'server'} kind */
  constructor(kind, { code = kind, message = DEFAULT_MESSAGES[kind], details, cause } = {}) {
    super(message, { code, cause });
    this.name = 'CloudError';
    this.kind = kind;
    this.details = details;
  }
}
