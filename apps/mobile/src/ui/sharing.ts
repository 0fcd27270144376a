import { setStringAsync } from 'expo-clipboard';
import { currentStrings } from '../i18n';
import { common } from '../i18n/common';
import { openShareSheet } from '../platform/share';
import { toast } from './toast';

export async function copyText(text: string): Promise<void> {
  const t = currentStrings(common);
  toast((await setStringAsync(text)) ? t.copied : t.copyFailed);
}

/** Opens the share sheet, or copies the text where there is none. */
export async function shareText(text: string): Promise<void> {
  if (!(await openShareSheet(text))) await copyText(text);
}
