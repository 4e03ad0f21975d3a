import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { MarketedBar } from '@/components/marketed-bar';
import { PageScrollView } from '@/components/page/page-content';
import { joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';

export function ImportProgress({ percent, onCancel }: { percent: number; onCancel: () => void }) {
  const { t } = useTranslation();
  const percentText = useFormatter().formatPercent(percent);
  return (
    <PageScrollView>
      <Card>
        <ListRow
          isFlush
          leading={<IconTile icon={FileSpreadsheet} />}
          title={t('imports.progress')}
          value={percentText}
        />
        <MarketedBar label={joinDetails(t('imports.progress'), percentText)} percent={percent} />
      </Card>
      <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
    </PageScrollView>
  );
}
