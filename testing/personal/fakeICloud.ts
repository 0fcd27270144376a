import type { CloudFiles } from '@traffic-law/core/sync';

interface File {
  text: string;
  mtimeMs: number;
}

const refusal = (code: string) => Object.assign(new Error(code), { code });

/**
 * One iCloud account, as react-native-cloud-storage 3.1 shows it. Every call works on the device's own folder, and
 * the system moves files when it pleases. A file that is not downloaded is listed as `.name.icloud` and cannot be read.
 */
export function createFakeICloud() {
  /** Each file's uploads, oldest first. */
  const uploads = new Map<string, File[]>();
  let clock = 0;

  function connect() {
    const local = new Map<string, File>();
    const placeholders = new Set<string>();
    const wanted = new Set<string>();
    const unsent = new Set<string>();
    const state = { signedIn: true, full: false };

    function nameAt(path: string) {
      if (!state.signedIn) throw refusal('ERR_DIRECTORY_NOT_FOUND');
      return path.replace(/^\/+/, '');
    }
    function fileAt(path: string) {
      const file = local.get(nameAt(path));
      if (!file) throw refusal('ERR_FILE_NOT_FOUND');
      return file;
    }

    const files: CloudFiles = {
      async readdir(path) {
        nameAt(path);
        return ['Documents', ...local.keys(), ...[...placeholders].map((name) => `.${name}.icloud`)];
      },
      stat: async (path) => ({ size: Buffer.byteLength(fileAt(path).text), mtimeMs: fileAt(path).mtimeMs }),
      readFile: async (path) => fileAt(path).text,
      async writeFile(path, text) {
        const name = nameAt(path);
        if (state.full) throw refusal('ERR_WRITE_ERROR');
        local.set(name, { text, mtimeMs: ++clock });
        placeholders.delete(name);
        unsent.add(name);
      },
      async triggerSync(path) {
        const name = nameAt(path).replace(/^\.(.+)\.icloud$/, '$1');
        if (!local.has(name) && !placeholders.has(name)) throw refusal('ERR_FILE_NOT_DOWNLOADABLE');
        wanted.add(name);
      },
    };

    return {
      files,
      state,
      /** The system's turn. With `behind`, it brings other devices' files as they were that many uploads ago. */
      exchange(behind = 0) {
        for (const [name, file] of local)
          if (unsent.delete(name)) uploads.set(name, [...(uploads.get(name) ?? []), file]);
        for (const [name, history] of uploads) {
          const file = history[Math.max(0, history.length - 1 - behind)];
          if (file && wanted.delete(name)) local.set(name, file);
          if (local.has(name)) placeholders.delete(name);
          else placeholders.add(name);
        }
      },
      /** The system frees space by dropping the local copies of uploaded files. */
      evict() {
        for (const name of local.keys()) if (!unsent.has(name) && local.delete(name)) placeholders.add(name);
      },
      /** The user signs in to an empty account, or erases the app's data in Settings. */
      erase() {
        for (const each of [uploads, local, placeholders, unsent]) each.clear();
      },
    };
  }

  return { connect };
}
