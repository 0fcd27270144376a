import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './pickFile.types';

export async function pickFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file ? { bytes: file.size, text: () => file.text() } : null;
}
