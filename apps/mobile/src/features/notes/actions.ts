import { randomUUID } from 'expo-crypto';
import type { Collection } from '../../data/personal';
import { currentStrings } from '../../i18n';
import { common } from '../../i18n/common';
import { go } from '../../navigation/go';
import { toast } from '../../ui';

export const startNote = (provisionId?: string): void =>
  go('Note', { id: randomUUID(), ...(provisionId && { provisionId }) });

export async function removeWithUndo<T extends { id: string }>(
  collection: Collection<T>,
  record: T,
  message: string,
): Promise<void> {
  if (!(await collection.remove(record.id))) return;
  toast(message, { label: currentStrings(common).undo, onPress: () => void collection.put(record) });
}
