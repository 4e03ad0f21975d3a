import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { getErrorCode, type ApiErrorCode } from '@/api/api-error';
import { describeRequestError } from './describe-request-error';

type RequestState = { status: 'idle' | 'pending' } | { status: 'failed'; error: unknown };

const RETRYABLE_ERROR_CODES: ApiErrorCode[] = ['network_error', 'timeout', 'service_unavailable', 'internal_error'];

/** Runs one request at a time and translates its failure. */
export function useRequest() {
  const { t } = useTranslation();
  const [state, setState] = useState<RequestState>({ status: 'idle' });
  // A ref, because a second tap can arrive before the render that disables the button.
  const isPendingRef = useRef(false);

  async function runRequest(sendRequest: () => Promise<void>): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setState({ status: 'pending' });
    try {
      await sendRequest();
      setState({ status: 'idle' });
    } catch (error) {
      setState({ status: 'failed', error });
      AccessibilityInfo.announceForAccessibility(describeRequestError(error, t));
    }
    isPendingRef.current = false;
  }

  return {
    runRequest,
    isPending: state.status === 'pending',
    errorMessage: state.status === 'failed' ? describeRequestError(state.error, t) : undefined,
    isRetryable: state.status === 'failed' && RETRYABLE_ERROR_CODES.includes(getErrorCode(state.error)),
  };
}
