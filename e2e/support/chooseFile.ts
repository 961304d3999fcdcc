import type { Page } from 'playwright-core';

import { press } from './actions';

/** Presses the control called `label`, and answers the file dialog that it opens. */
export async function chooseFile(
  page: Page,
  label: string,
  name: string,
  content: string | Buffer,
): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, label)]);
  await fileChooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}
