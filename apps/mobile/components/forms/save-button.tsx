import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../button';
import { Notice } from '../notice';

interface SaveButtonProps {
  label?: string;
  onPress: () => void;
  isSaving: boolean;
  error?: string;
}

/** A form's main action, with the reason that its last attempt failed. Takes `saveButtonProps` of `useEditorForm`. */
export function SaveButton({ label, onPress, isSaving, error }: SaveButtonProps) {
  const { t } = useTranslation();

  // Unlike a browser, VoiceOver and TalkBack do not announce an element for its alert role.
  useEffect(() => {
    if (error !== undefined) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <>
      {error !== undefined && <Notice tone="error" message={error} />}
      <Button label={label ?? t('common.save')} onPress={onPress} isLoading={isSaving} />
    </>
  );
}
