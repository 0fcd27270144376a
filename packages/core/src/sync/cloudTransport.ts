import type { Entry } from './entry.ts';
import { readParcel, writeParcel } from './parcel.ts';
import { SyncError, type SyncFault, type Transport } from './transport.ts';

/** The calls of react-native-cloud-storage's `CloudStorage` that sync makes. */
export interface CloudFiles {
  readdir(path: string): Promise<string[]>;
  stat(path: string): Promise<{ size: number; mtimeMs: number }>;
  readFile(path: string): Promise<string>;
  writeFile(path: string, data: string): Promise<void>;
  /** Only starts a download. */
  triggerSync(path: string): Promise<void>;
}

/** Until a file is downloaded, iOS may list `.name.icloud` in its place. */
const DEVICE_FILE = /^\.?(device-[\w-]+\.json)(?:\.icloud)?$/;

/** The size and time of each file when it was last read. */
type Marks = Record<string, string>;

function failed(): never {
  throw new SyncError('cloud');
}

/** Each device writes all that it knows to a file of its own, so iCloud never has two writers to choose between. */
export function cloudTransport(files: CloudFiles, device: string, onWritten: () => void): Transport {
  const ownFile = `device-${device}.json`;
  /** After a restore from a backup our own file may know more than we do, so it is never written over unread. */
  let ownFileFault: SyncFault | undefined;

  async function markOf(name: string): Promise<string> {
    const { size, mtimeMs } = await files.stat(`/${name}`);
    return `${size}@${mtimeMs}`;
  }

  /** A file that was not read keeps its old mark, and so is tried again. */
  async function readIfChanged(
    name: string,
    known?: string,
  ): Promise<{ mark?: string; content: Entry[] | SyncFault }> {
    try {
      const mark = await markOf(name);
      const content = mark === known ? [] : readParcel(await files.readFile(`/${name}`));
      return { mark: typeof content === 'string' ? known : mark, content };
    } catch {
      return { mark: known, content: 'downloading' };
    }
  }

  return {
    id: 'icloud',
    replacesAll: true,

    async pull(cursor) {
      const known: Marks = cursor ? JSON.parse(cursor) : {};
      const marks: Marks = {};
      let entries: Entry[] = [];
      let fault: SyncFault | undefined;
      ownFileFault = undefined;
      for (const listed of await files.readdir('/').catch(failed)) {
        const name = DEVICE_FILE.exec(listed)?.[1];
        if (!name) continue;
        // It refuses a file that the system has not indexed yet; the read below then tells what there is.
        await files.triggerSync(`/${listed}`).catch(() => undefined);
        const { mark, content } = await readIfChanged(name, known[name]);
        if (name === ownFile && content === 'damaged') continue;
        if (mark) marks[name] = mark;
        if (typeof content !== 'string') entries = entries.concat(content);
        else if (name === ownFile) fault = ownFileFault = content;
        else fault = content;
      }
      // A file went with the account or was erased, or ours is not as we left it.
      const lost = Object.keys(known).some((name) => !marks[name]);
      const restarted = lost || (ownFile in known && marks[ownFile] !== known[ownFile]);
      return { entries, cursor: JSON.stringify(marks), more: false, restarted, fault };
    },

    async push(entries, cursor) {
      if (ownFileFault) throw new SyncError(ownFileFault);
      await files.writeFile(`/${ownFile}`, writeParcel(entries)).catch(failed);
      const marks: Marks = { ...JSON.parse(cursor), [ownFile]: await markOf(ownFile).catch(failed) };
      onWritten();
      return { entries: [...entries], taken: entries.length, cursor: JSON.stringify(marks) };
    },
  };
}
