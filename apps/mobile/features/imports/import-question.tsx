import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCardSegment } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { PageList } from '@/components/page/page-content';
import { Text } from '@/components/text';
import type { Formatter } from '@/domain/formatter';
import type { Answers, Question } from '@/domain/import/questions';
import { useFormatter } from '@/i18n/use-formatter';
import { spacing } from '@/theme/tokens';

const UNIT_KEYS = { mm: 'millimetre', hectares: 'hectare', tonnes: 't', lockedPrice: 'randPerTonne' } as const;

interface AnswerOption {
  title: string;
  subtitle: string;
  answer: Answers;
}

function listOptions(question: Question, t: TFunction, formatter: Formatter): AnswerOption[] {
  switch (question.type) {
    case 'source':
      return question.sources.map(({ name, rowCount }) => ({
        title: name,
        subtitle: t('imports.questions.rowCount', { count: rowCount, number: formatter.formatDecimal(rowCount) }),
        answer: { sourceName: name },
      }));
    case 'dateOrder':
      return question.readings.map(({ order, value }) => ({
        title: question.column === 'date' ? formatter.formatDate(value) : formatter.formatLongMonth(value),
        subtitle: t(`imports.questions.${order}`),
        answer: { dateOrder: order },
      }));
    case 'numberFormat':
      return question.readings.map(({ format, value }) => ({
        title: `${formatter.formatDecimal(value)}\u00a0${t(`terms.units.${UNIT_KEYS[question.column]}`)}`,
        subtitle: t(`imports.questions.${format}`),
        answer: { [question.column]: format },
      }));
  }
}

interface ImportQuestionProps {
  question: Question;
  targetName: string;
  onAnswer: (answer: Answers) => void;
}

export function ImportQuestion({ question, targetName, onAnswer }: ImportQuestionProps) {
  const { t } = useTranslation();
  const options = listOptions(question, t, useFormatter());
  const [title, hint] =
    question.type === 'source'
      ? [t('imports.questions.source', { name: targetName }), t(`imports.targets.${question.column}.sourceHint`)]
      : [
          t('imports.questions.format', { text: question.text }),
          t('imports.questions.formatHint', { column: t(`imports.columns.${question.column}.name`) }),
        ];

  return (
    <PageList
      isContiguous
      data={options}
      header={
        <View style={styles.header}>
          <Text role="heading" variant="titleLarge">
            {title}
          </Text>
          <Text color="onSurfaceVariant">{hint}</Text>
        </View>
      }
      renderItem={({ item, index }) => (
        <RowCardSegment isFirst={index === 0} isLast={index === options.length - 1}>
          <ListRow title={item.title} subtitle={item.subtitle} hasChevron onPress={() => onAnswer(item.answer)} />
        </RowCardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingVertical: spacing.sm },
});
