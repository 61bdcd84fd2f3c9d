import { getErrorCode, getErrorParams } from '../../../api/errors';
import { useToast } from '../../../components/common/overlays/ToastProvider';
import { useErrorText } from '../../../i18n/useErrorText';

/** What calling a generated mutation returns. */
export type MutationResult = PromiseLike<{ error?: unknown }>;

export function useRequestErrorText(): (error: unknown) => string {
  const getErrorText = useErrorText();
  return (error) => getErrorText(getErrorCode(error), getErrorParams(error));
}

/** Returns a function that reports a mutation's outcome in a toast and resolves to its success. */
export function useRequestFeedback(): (
  request: MutationResult,
  successMessage?: string,
) => Promise<boolean> {
  const showToast = useToast();
  const getRequestErrorText = useRequestErrorText();

  return async (request, successMessage) => {
    const { error } = await request;
    if (error) showToast({ message: getRequestErrorText(error), isError: true });
    else if (successMessage) showToast({ message: successMessage });
    return !error;
  };
}
