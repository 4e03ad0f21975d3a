import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../button';
import { Text } from '../text';
import { BottomSheet } from './bottom-sheet';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  /** Rendered below `message`, outside the store's provider: it shows the values captured at the request. */
  content?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;
type PendingConfirmation = ConfirmationOptions & { resolve: (isConfirmed: boolean) => void };

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (!requestConfirmation) throw new Error('useConfirmation requires a ConfirmationProvider ancestor');
  return requestConfirmation;
}

export function ConfirmationProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setPending({ ...options, resolve }));
  }, []);

  function resolveConfirmation(isConfirmed: boolean) {
    setPending(null);
    pending?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && (
        <BottomSheet
          title={pending.title}
          onClose={() => resolveConfirmation(false)}
          footer={
            <>
              <Button
                label={pending.confirmLabel}
                variant={pending.isDestructive ? 'destructive' : 'primary'}
                onPress={() => resolveConfirmation(true)}
              />
              <Button
                label={pending.cancelLabel ?? t('common.cancel')}
                variant="outlined"
                onPress={() => resolveConfirmation(false)}
              />
            </>
          }
        >
          {pending.message !== undefined && <Text color="onSurfaceVariant">{pending.message}</Text>}
          {pending.content}
        </BottomSheet>
      )}
    </ConfirmationContext>
  );
}
