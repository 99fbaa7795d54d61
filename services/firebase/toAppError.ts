import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { AppError, type ErrorDetails, REFUSAL_REASONS } from '@/domain/errors';

// The Functions SDK reports a request that got no response as `internal`.
const NETWORK_ERROR_CODES = [
  'auth/network-request-failed',
  'functions/deadline-exceeded',
  'functions/internal',
  'functions/unavailable',
  'unavailable',
];

function isRefusal(details: unknown): details is ErrorDetails {
  return (
    typeof details === 'object' &&
    details !== null &&
    'reason' in details &&
    REFUSAL_REASONS.some((reason) => reason === details.reason)
  );
}

function toAppError(error: unknown): AppError {
  if (error instanceof FunctionsError && isRefusal(error.details)) {
    return new AppError(error.details, error.message);
  }
  const isNetworkError =
    error instanceof FirebaseError && NETWORK_ERROR_CODES.includes(error.code);
  return new AppError(
    { reason: isNetworkError ? 'network' : 'unknown' },
    String(error),
  );
}

/** A rejection handler that converts a Firebase SDK error to an `AppError`. */
export function throwAppError(error: unknown): never {
  throw toAppError(error);
}
