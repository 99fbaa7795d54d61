import { emailSchema } from '@/domain/codes';
import { getErrorDetails } from '@/domain/errors';
import { SIGN_IN_CODE_RESEND_INTERVAL_MS } from '@/domain/limits';
import { parseInput } from '@/domain/parseInput';
import { type Action, useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useStores';

export interface CodeRequest {
  email: string;
  /** False when the request was rate-limited. An earlier code may still be valid. */
  wasSent: boolean;
  /** The device time from which the server accepts another request. */
  resendAtMs: number;
}

/** Requests a sign-in code. A rate limit is a result instead of an error. */
export function useCodeRequest(
  onResult: (request: CodeRequest) => void,
): Action<[typedEmail: string]> {
  const requestCode = useSession((state) => state.requestCode);
  return useAction(async (typedEmail: string) => {
    const email = parseInput(emailSchema, typedEmail);
    try {
      await requestCode(email);
      const resendAtMs = Date.now() + SIGN_IN_CODE_RESEND_INTERVAL_MS;
      onResult({ email, wasSent: true, resendAtMs });
    } catch (error) {
      const { retryAfterMs } = getErrorDetails(error);
      if (!retryAfterMs) throw error;
      onResult({
        email,
        wasSent: false,
        resendAtMs: Date.now() + retryAfterMs,
      });
    }
  });
}
