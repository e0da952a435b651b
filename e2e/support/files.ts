import { pressButton } from './preview';

/** Presses the button that opens the file picker and picks `file`, a path or a file payload. */
export async function chooseFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^(Choose a|Choose another|Change) file$/);
  await (await fileChooser).setFiles(file);
}

/** Presses the button named `buttonName` and returns the download that it starts. */
export async function exportFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return download;
}
