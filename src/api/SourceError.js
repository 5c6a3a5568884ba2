/** A failed request or a rejected document. The message never holds the request URL or token. */
export class SourceError extends Error {
  /** @param {'offline' | 'unavailable' | 'refused' | 'missingToken'} reason */
  constructor(reason, message) {
    super(message);
    this.name = 'SourceError';
    this.reason = reason;
  }
}

export class DocumentError extends SourceError {
  constructor(message) {
    super('unavailable', message);
    this.name = 'DocumentError';
  }
}
