import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands the text of an .ics file to the share sheet. */
export async function shareCalendar(fileName, text) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
}
