import { type ErrorDetails, getErrorDetails } from '@/domain/errors';
import { useAction } from './useAction';
import { useErrorToast } from './useErrorToast';

function isTextIssue(details: ErrorDetails | null): boolean {
  return details?.issue?.startsWith('text-') ?? false;
}

/** Submits a form whose only text field is a name. Other failures appear as a toast. */
export function useNameFormSubmit(submit: () => Promise<unknown>) {
  const showErrorToast = useErrorToast();
  const { error, errorText, ...action } = useAction(submit, (cause) => {
    if (!isTextIssue(getErrorDetails(cause))) showErrorToast(cause);
  });
  return {
    ...action,
    nameErrorText: isTextIssue(error) ? errorText : undefined,
  };
}
