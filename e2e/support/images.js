import { blankImage } from '../../server/family/testing/household.js';
import { button } from './screen.js';

export const blankJpeg = (width, height) => blankImage(width, height).jpeg().toBuffer();

/** Taps the button that opens the image picker, and picks a file with these bytes. */
export async function chooseImage(page, buttonName, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  await chooser.setFiles({ name: 'image.jpg', mimeType: 'image/jpeg', buffer });
}
