import {
  type CallableOptions,
  type CallableRequest as HttpsRequest,
  onCall,
} from 'firebase-functions/https';
import {
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  FUNCTIONS_REGION,
  requestSchemas,
} from '@/domain/callables';
import { AppError } from '@/domain/errors';
import { parseInput } from '@/domain/parseInput';
import type { Backend } from './Backend';
import { toHttpsError } from './toHttpsError';

/** The secret parameters to bind, by callable. */
export type SecretBindings = Partial<
  Record<CallableName, CallableOptions['secrets']>
>;

type Handler<Name extends CallableName, Caller> = (
  backend: Backend,
  request: CallableRequest<Name> & Caller,
) => Promise<CallableResponse<Name>>;

export function identifyUser({ auth }: HttpsRequest) {
  if (!auth) throw new AppError({ reason: 'unauthenticated' });
  return { callerId: auth.uid };
}

/** Google's front end appends the last X-Forwarded-For entry; a client can forge the others. */
export function identifyHost({ rawRequest }: HttpsRequest) {
  const forwardedFor = String(rawRequest.headers['x-forwarded-for'] ?? '');
  return { ipAddress: forwardedFor.split(',').at(-1)?.trim() ?? '' };
}

/** Returns a function that wraps a handler with authentication, parsing and error mapping. */
export function createCallableFactory(
  backend: Backend,
  secretBindings: SecretBindings,
) {
  return function createCallable<Name extends CallableName, Caller>(
    name: Name,
    identifyCaller: (request: HttpsRequest) => Caller,
    handler: Handler<Name, Caller>,
    options: CallableOptions = {},
  ) {
    const secrets = secretBindings[name] ?? [];
    return onCall(
      { region: FUNCTIONS_REGION, secrets, ...options },
      async (request) => {
        try {
          const caller = identifyCaller(request);
          const payload = parseInput(
            requestSchemas[name],
            request.data,
          ) as CallableRequest<Name>;
          return await handler(backend, { ...payload, ...caller });
        } catch (error) {
          throw error instanceof AppError ? toHttpsError(error) : error;
        }
      },
    );
  };
}
