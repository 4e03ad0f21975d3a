import type { Page } from '@playwright/test';
import { Buffer } from 'node:buffer';
import { pressButton } from './actions';

/** Presses the button that opens the document picker, and picks a UTF-8 file that holds `text`. */
export async function pickFile(page: Page, buttonName: string, fileName: string, text: string): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await fileChooser.setFiles({ name: fileName, mimeType: 'text/csv', buffer: Buffer.from(text) });
}
