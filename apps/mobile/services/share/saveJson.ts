import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a file to the share sheet, where "Save to Files" and its like are offered. */
export async function saveJson(name: string, json: string) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(json);
  // It is left for the system to clear, since on Android the chosen app reads it after the sheet has closed.
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
