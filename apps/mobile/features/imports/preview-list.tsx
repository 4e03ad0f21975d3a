import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCardSegment } from '@/components/card';
import { ChipGroup } from '@/components/chip';
import { ListRow } from '@/components/list-row';
import { PageList } from '@/components/page/page-content';
import { Text } from '@/components/text';
import type { ImportPreview, ParsedRow, RejectedRow } from '@/domain/import/importer';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { selectSilos } from '@/features/silos/silo-reference';
import { joinDetails } from '@/i18n/labels';
import { useFormatter } from '@/i18n/use-formatter';
import { spacing } from '@/theme/tokens';
import { describeRowError } from './describe-errors';
import type { ImportDefinition, LabelContext } from './import-definitions';

/** In display order. The first group that has rows is shown initially. */
const ROW_GROUPS = ['rejected', 'added', 'existing'] as const;

type PreviewItem<Values> = ParsedRow<Values> | RejectedRow<Values>;

interface PreviewListProps<Values> {
  preview: ImportPreview<Values>;
  definition: ImportDefinition<Values>;
  header: ReactNode;
}

export function PreviewList<Values>({ preview, definition, header }: PreviewListProps<Values>) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const silos = useScreenSelector(selectSilos);
  const [selectedGroup, selectGroup] = useState<string>();
  const groups = ROW_GROUPS.filter((group) => preview[group].length > 0);
  const visibleGroup = groups.find((group) => group === selectedGroup) ?? groups[0] ?? 'added';
  const rows: PreviewItem<Values>[] = preview[visibleGroup];
  const options = groups.map((group) => ({
    value: group,
    label: t(`imports.preview.groups.${group}`, { number: formatter.formatDecimal(preview[group].length) }),
  }));

  return (
    <PageList
      isContiguous
      data={rows}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      header={
        <>
          {header}
          <ChipGroup
            isScrollable
            label={t('imports.preview.rows')}
            options={options}
            value={visibleGroup}
            onChange={selectGroup}
          />
        </>
      }
      renderItem={({ item, index }) => (
        <RowCardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <PreviewListItem row={item} definition={definition} context={{ t, formatter, silos }} />
        </RowCardSegment>
      )}
    />
  );
}

interface PreviewListItemProps<Values> {
  row: PreviewItem<Values>;
  definition: ImportDefinition<Values>;
  context: LabelContext;
}

function PreviewListItem<Values>({ row, definition, context }: PreviewListItemProps<Values>) {
  const rowLabel = context.t('imports.preview.row', { rowNumber: row.rowNumber });
  if ('values' in row) {
    const { title, amount, price, details } = definition.describeValues(row.values, context);
    return (
      <ListRow
        testID="import-row"
        title={title}
        subtitle={joinDetails(rowLabel, details)}
        value={amount}
        valueCaption={price}
      />
    );
  }
  return (
    <View accessible testID="import-row" style={styles.rejectedRow}>
      <Text variant="bodyStrong" color="error">
        {rowLabel}
      </Text>
      {row.errors.map((error, index) => (
        <Text key={index} variant="bodySmall">
          {describeRowError(error, definition, context)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rejectedRow: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
