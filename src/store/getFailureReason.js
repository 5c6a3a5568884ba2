import { SourceError } from '../api/SourceError.js';

/** Classifies an error from an action that downloads data and then stores it. */
export function getFailureReason(error) {
  return error instanceof SourceError ? error.reason : 'storage';
}
