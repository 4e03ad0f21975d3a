import { router } from 'expo-router';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import Signpost from 'lucide-react-native/icons/signpost';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { MessagePage } from '@/components/page/message-page';

export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <MessagePage
      icon={TriangleAlert}
      tone="error"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function StorageErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <MessagePage
      icon={DatabaseZap}
      tone="warning"
      title={t('common.storageError.title')}
      message={t('common.storageError.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <MessagePage
      icon={Signpost}
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
      action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
    />
  );
}
