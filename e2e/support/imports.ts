import type { Page } from '@playwright/test';
import { clickButton } from './fixtures';

export async function openImports(page: Page) {
  await clickButton(page, /^Admin/);
  await clickButton(page, 'Import from a spreadsheet');
}

export async function chooseImportFile(page: Page, buttonName: string, lines: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (
    await fileChooser
  ).setFiles({ name: 'Staff list.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}
