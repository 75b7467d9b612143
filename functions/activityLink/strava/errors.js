export class RateLimitError extends Error {
  constructor(resetsAt) {
    super(`The rate limit is exceeded until resetsAt=${resetsAt}.`);
    this.name = 'RateLimitError';
    this.resetsAt = resetsAt;
  }
}

export class AccessRevokedError extends Error {
  constructor() {
    super('The athlete’s refresh token was rejected.');
    this.name = 'AccessRevokedError';
  }
}
