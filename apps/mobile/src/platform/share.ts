import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** False where there is no share sheet, so that the caller can copy the text. */
export const openShareSheet = (text: string): Promise<boolean> =>
  Share.share({ message: text }).then(
    () => true,
    () => false,
  );

/** Hands a text file to the user: the share sheet on a phone, a download on web. */
export async function shareFile(name: string, mimeType: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
