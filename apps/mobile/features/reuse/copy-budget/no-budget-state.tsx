import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { goBack } from '@/components/page/go-back';
import { PageScrollView } from '@/components/page/page-content';

export function NoBudgetState() {
  const { t } = useTranslation();
  return (
    <PageScrollView>
      <EmptyState
        icon={ClipboardCopy}
        title={t('reuse.copyBudget.noSourceTitle')}
        message={t('reuse.copyBudget.noSourceMessage')}
        action={{ label: t('common.goBack'), onPress: goBack }}
      />
    </PageScrollView>
  );
}
