import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useExclusiveTask } from '@/components/use-exclusive-task';
import { waitForFrame } from '@/components/wait-for-frame';
import { getToday } from '@/domain/calendar-date';
import { useFormatter, useLanguage } from '@/i18n/use-formatter';
import { useServices } from '@/services/services';
import { useAppStore } from '@/store/hooks';
import type { RootState } from '@/store/root-reducer';
import type { ProgressHandler } from './pdf/season-report-html';
import type { ReportContext } from './report-context';
import { writeWorkbook, type DataSheet } from './workbook/sheet';

export type DocumentSource = {
  /** The words of the file name, between the app's name and the date. */
  nameParts: (string | undefined)[];
} & (
  | { buildHtml: (context: ReportContext, onProgress: ProgressHandler) => Promise<string> }
  | { buildSheets: (state: RootState, context: ReportContext) => DataSheet[] }
);

/** Builds and shares one document at a time. `onFailure` receives the translated message. */
export function useDocumentExport(
  source: DocumentSource,
  onFailure = (message: string) => AccessibilityInfo.announceForAccessibility(message),
) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const language = useLanguage();
  const store = useAppStore();
  const { documents } = useServices();
  const runExclusively = useExclusiveTask();
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  const [progressPercent, setProgressPercent] = useState(0);

  /** Waits for the render, because a builder blocks the JavaScript thread. */
  async function showProgress(percent: number): Promise<void> {
    setProgressPercent(percent);
    await waitForFrame();
  }

  async function exportDocument(): Promise<void> {
    const context = { t, formatter, language, today: getToday() };
    const baseName = [t('common.appName'), ...source.nameParts, context.today].filter(Boolean).join(' ');
    setStatus('pending');
    await showProgress(0);
    try {
      if ('buildHtml' in source) {
        await documents.sharePdf({ baseName, html: await source.buildHtml(context, showProgress) });
      } else {
        const content = await writeWorkbook(source.buildSheets(store.getState(), context));
        await documents.shareFile({ baseName, extension: 'xlsx', content });
      }
      setStatus('idle');
    } catch {
      setStatus('failed');
      onFailure(t('reports.failed'));
    }
  }

  // At 100% the platform still has to render the PDF, and it reports no progress.
  const isPercentShown = progressPercent > 0 && progressPercent < 100;
  return {
    startExport: () => void runExclusively(exportDocument),
    isPending: status === 'pending',
    hasFailed: status === 'failed',
    progressText: isPercentShown
      ? t('reports.preparingPercent', { percent: formatter.formatPercent(progressPercent) })
      : t('reports.preparing'),
  };
}
