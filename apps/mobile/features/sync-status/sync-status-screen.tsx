import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Page } from '@/components/page/page';
import { PageList } from '@/components/page/page-content';
import { SectionHeader } from '@/components/section-header';
import { Text } from '@/components/text';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { useSession } from '@/features/session/session-context';
import { selectSilos } from '@/features/silos/silo-reference';
import { useFormatter } from '@/i18n/use-formatter';
import { selectRecordTables } from '@/store/selectors/record-tables';
import { getAttentionItemKey, selectAttentionItems, type AttentionItem } from './attention-items';
import type { DescriptionContext } from './describe-record';
import { DuplicateContractsCard, ExcessiveRainfallCard } from './duplicate-cards';
import { RejectedEditCard } from './rejected-edit-card';
import { ReplacedEditCard } from './replaced-edit-card';
import { SyncSummary } from './sync-summary';

export function SyncStatusScreen() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { syncNow } = useSession();
  const items = useScreenSelector(selectAttentionItems);
  const records = useScreenSelector(selectRecordTables);
  const silos = useScreenSelector(selectSilos);
  const context = useMemo(() => ({ t, formatter, records, silos }), [t, formatter, records, silos]);
  return (
    <Page title={t('sync.title')}>
      <PageList
        data={items}
        extraData={context}
        keyExtractor={getAttentionItemKey}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <AttentionListItem item={item} context={context} />}
        header={<SyncSummary />}
        onRefresh={syncNow}
      />
    </Page>
  );
}

function AttentionListItem({ item, context }: { item: AttentionItem; context: DescriptionContext }) {
  const { t } = context;
  switch (item.kind) {
    case 'heading':
      return (
        <View>
          <SectionHeader title={t(`sync.${item.section}.title`)} />
          <Text variant="bodySmall" color="onSurfaceVariant">
            {t(`sync.${item.section}.message`)}
          </Text>
        </View>
      );
    case 'rejected':
      return <RejectedEditCard edit={item.edit} context={context} />;
    case 'replaced':
      return <ReplacedEditCard edit={item.edit} context={context} />;
    case 'contracts':
      return <DuplicateContractsCard contracts={item.records} context={context} />;
    case 'rainfall':
      return <ExcessiveRainfallCard observations={item.records} context={context} />;
  }
}
