import type { Page } from '@playwright/test';
import { plainPicture } from '../../server/src/testing/plant-stand-in';

/** Presses a button that opens the file picker, and chooses these files, or one plain picture. */
export async function choosePictures(page: Page, button: string, files?: Buffer[]) {
  const buffers = files ?? [await plainPicture().jpeg().toBuffer()];
  const [picker] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: button, exact: true }).click(),
  ]);
  await picker.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}
