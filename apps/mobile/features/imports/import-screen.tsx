import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page/page';
import { PageScrollView } from '@/components/page/page-content';
import { SectionHeader } from '@/components/section-header';
import { IMPORT_KINDS } from '@/domain/import/columns';
import { IMPORT_DEFINITIONS } from './import-definitions';
import { ImportFlow } from './import-flow';

export function ImportScreen() {
  const params = useLocalSearchParams<{ kind?: string }>();
  const kind = IMPORT_KINDS.find((candidate) => candidate === params.kind);
  return kind ? <ImportFlow<unknown> key={kind} definition={IMPORT_DEFINITIONS[kind]} /> : <KindChooser />;
}

function KindChooser() {
  const { t } = useTranslation();
  return (
    <Page title={t('imports.title')} subtitle={t('imports.subtitle')}>
      <PageScrollView>
        <SectionHeader title={t('imports.chooseKind')} />
        <RowCard>
          {IMPORT_KINDS.map((kind) => (
            <ListRow
              key={kind}
              leading={<IconTile icon={IMPORT_DEFINITIONS[kind].icon} tone={IMPORT_DEFINITIONS[kind].tone} />}
              title={t(`imports.kinds.${kind}.name`)}
              subtitle={t(`imports.kinds.${kind}.description`)}
              hasChevron
              onPress={() => router.push({ pathname: '/import', params: { kind } })}
            />
          ))}
        </RowCard>
        <Notice tone="primary" message={t('imports.reassurance')} />
      </PageScrollView>
    </Page>
  );
}
