import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../overlays/confirmation';

/** Returns a function that asks whether to discard unsaved edits. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/**
 * Asks before the screen closes while `hasUnsavedEdits`, whether by button, gesture or Android's back button.
 * While `onBack` is set, it runs instead and the screen stays open.
 * Returns a function that disables the guard, to call before navigating away after a save or delete.
 */
export function useDiscardGuard(hasUnsavedEdits: boolean, onBack?: () => void): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedEdits || onBack !== undefined, async ({ data }) => {
    if (onBack && !isDisabledRef.current) return onBack();
    const canClose = isDisabledRef.current || (await confirmDiscard());
    if (canClose) navigation.dispatch(data.action);
  });

  return () => {
    isDisabledRef.current = true;
  };
}
