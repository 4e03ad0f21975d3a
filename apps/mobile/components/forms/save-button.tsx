import { useTranslation } from 'react-i18next';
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
  return (
    <>
      {error !== undefined && <Notice tone="error" message={error} />}
      <Button label={label ?? t('common.save')} onPress={onPress} isLoading={isSaving} />
    </>
  );
}
