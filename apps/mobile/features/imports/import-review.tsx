import type { Table } from '@/domain/import/read-table';
import { FileRefusal, type FileActions } from './file-refusal';
import { ImportConfirmation } from './import-confirmation';
import type { ImportDefinition } from './import-definitions';
import { ImportProgress } from './import-progress';
import { ImportQuestion } from './import-question';
import type { ImportTarget } from './use-import-target';
import { useParsedTable } from './use-parsed-table';

interface ImportReviewProps<Values> extends FileActions {
  table: Table;
  definition: ImportDefinition<Values>;
  target: ImportTarget;
  onFinish: () => void;
}

export function ImportReview<Values>({ table, onClearFile, ...props }: ImportReviewProps<Values>) {
  const { state, addAnswer } = useParsedTable(table, props.definition.importer, props.target.name);
  switch (state.type) {
    case 'parsing':
      return <ImportProgress percent={state.percent} onCancel={onClearFile} />;
    case 'failed':
      return <FileRefusal error={{ code: 'unreadable' }} onPickFile={props.onPickFile} onClearFile={onClearFile} />;
    case 'parsed':
      return <ImportConfirmation {...props} parsedTable={state} ignoredHeaderNames={table.ignoredHeaderNames} />;
    default:
      return <ImportQuestion question={state} targetName={props.target.name} onAnswer={addAnswer} />;
  }
}
