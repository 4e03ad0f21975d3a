import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../button';
import { Text } from '../text';
import { goBack } from './go-back';
import { MessagePage } from './message-page';
import { Sheet } from './sheet';

/** Replaces a page whose record no longer exists, for example after a delete on another phone. */
export function MissingRecordPage() {
  const { t } = useTranslation();
  return (
    <MessagePage
      icon={FileX}
      tone="warning"
      title={t('common.missingRecord.title')}
      message={t('common.missingRecord.message')}
      action={{ label: t('common.goBack'), onPress: goBack }}
    />
  );
}

export function MissingRecordSheet() {
  const { t } = useTranslation();
  return (
    <Sheet title={t('common.missingRecord.title')} footer={<Button label={t('common.goBack')} onPress={goBack} />}>
      <Text color="onSurfaceVariant">{t('common.missingRecord.message')}</Text>
    </Sheet>
  );
}
