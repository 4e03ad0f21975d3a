import { useEffect, useState } from 'react';
import { waitForFrame } from '@/components/wait-for-frame';
import { getToday } from '@/domain/calendar-date';
import type { Importer } from '@/domain/import/importer';
import { parseTable, type ParsedTable } from '@/domain/import/parse-table';
import type { Answers, Question } from '@/domain/import/questions';
import type { Table } from '@/domain/import/read-table';
import { selectSilos } from '@/features/silos/silo-reference';
import { useAppStore } from '@/store/hooks';

type ParseState<Values> = ParsedTable<Values> | Question | { type: 'parsing'; percent: number } | { type: 'failed' };

/** Parses `table` again after each answer. */
export function useParsedTable<Values>(table: Table, importer: Importer<Values>, targetName: string) {
  const store = useAppStore();
  const [answers, setAnswers] = useState<Answers>({});
  const [state, setState] = useState<ParseState<Values>>({ type: 'parsing', percent: 0 });

  useEffect(() => {
    let isCancelled = false;
    async function onProgress(percent: number): Promise<void> {
      if (isCancelled) throw new Error('The parse was cancelled');
      setState({ type: 'parsing', percent });
      await waitForFrame();
    }
    parseTable(table, importer, {
      today: getToday(),
      silos: selectSilos(store.getState()),
      targetName,
      answers,
      onProgress,
    })
      .catch(() => ({ type: 'failed' }) as const)
      .then((result) => {
        if (!isCancelled) setState(result);
      });
    return () => {
      isCancelled = true;
    };
  }, [table, importer, targetName, answers, store]);

  function addAnswer(answer: Answers): void {
    setState({ type: 'parsing', percent: 0 });
    setAnswers({ ...answers, ...answer });
  }

  return { state, addAnswer };
}
