import { blankImage } from '../../server/family/testing/household.js';
import { inDays } from '../../testing/inDays.js';
import { button } from './screen.js';

export const blankJpeg = (width, height) => blankImage(width, height).jpeg().toBuffer();

/** Taps the button that opens the image picker. Resolves to a function that picks a file with the given bytes. */
export async function openImagePicker(page, buttonName) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  return (buffer) => chooser.setFiles({ name: 'image.jpg', mimeType: 'image/jpeg', buffer });
}

export async function chooseImage(page, buttonName, buffer) {
  const pick = await openImagePicker(page, buttonName);
  await pick(buffer);
}

/** Answers every scan at once, for looking at AI Review without the recognizer. */
export function answerScans(page) {
  const milk = { name: 'Milk', date: inDays(5), quantity: 2, unit: 'l', category: 'Food', confidence: 0.6 };
  return page.route('**/scans', (route) => route.fulfill({ json: { status: 'done', suggestions: [milk] } }));
}
