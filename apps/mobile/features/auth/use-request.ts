import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { getErrorCode, type ApiErrorCode } from '@/api/api-error';
import { useExclusiveTask } from '@/components/use-exclusive-task';
import { describeRequestError } from './describe-request-error';

type RequestState = { status: 'idle' | 'pending' } | { status: 'failed'; error: unknown };

const RETRYABLE_ERROR_CODES: ApiErrorCode[] = ['network_error', 'timeout', 'service_unavailable', 'internal_error'];

/** Runs one request at a time and translates its failure. */
export function useRequest() {
  const { t } = useTranslation();
  const [state, setState] = useState<RequestState>({ status: 'idle' });
  const runExclusively = useExclusiveTask();

  function runRequest(sendRequest: () => Promise<void>): Promise<void> {
    return runExclusively(async () => {
      setState({ status: 'pending' });
      try {
        await sendRequest();
        setState({ status: 'idle' });
      } catch (error) {
        setState({ status: 'failed', error });
        AccessibilityInfo.announceForAccessibility(describeRequestError(error, t));
      }
    });
  }

  return {
    runRequest,
    isPending: state.status === 'pending',
    errorMessage: state.status === 'failed' ? describeRequestError(state.error, t) : undefined,
    isRetryable: state.status === 'failed' && RETRYABLE_ERROR_CODES.includes(getErrorCode(state.error)),
  };
}
