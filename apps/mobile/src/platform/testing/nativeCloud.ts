/// <reference types="jest" />
import { TurboModuleRegistry } from 'react-native';

type Listener = (event: object) => void;

export const files = new Map<string, string>();
export const accountListeners = new Set<Listener>();
export const signalListeners = new Set<Listener>();

const emitterOf = (listeners: Set<Listener>) => (listener: Listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

async function read(path: string, scope: string): Promise<string> {
  const text = files.get(scope + path);
  if (text === undefined) throw Object.assign(new Error(`${path} not found`), { code: 'ERR_FILE_NOT_FOUND' });
  return text;
}

/** The native halves of react-native-cloud-storage, so that tests run the library's own JavaScript. Import it first. */
export const nativeCloud = {
  isCloudAvailable: jest.fn(async () => true),
  createFile: async (path: string, text: string, scope: string) => void files.set(scope + path, text),
  listFiles: async (path: string, scope: string) =>
    [...files.keys()].flatMap((key) =>
      key.startsWith(scope + path) ? key.slice(scope.length + path.length) : [],
    ),
  readFile: read,
  statFile: async (path: string, scope: string) => ({ size: (await read(path, scope)).length, mtimeMs: 1 }),
  triggerSync: jest.fn(async () => undefined),
  onCloudAvailabilityChanged: emitterOf(accountListeners),
  kvGetAllItems: async () => [],
  kvSetItem: jest.fn(async () => undefined),
  onKVStoreChangedExternally: emitterOf(signalListeners),
};

const { get } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'get')
  .mockImplementation((name) => (name.startsWith('CloudStorage') ? (nativeCloud as object) : get(name)));
