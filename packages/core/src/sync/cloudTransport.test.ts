import { createDevice } from '../../../../testing/personal/device.ts';
import { createFakeICloud } from '../../../../testing/personal/fakeICloud.ts';
import { cloudTransport, synchronise } from './index.ts';

function phone(account, name) {
  const [device, folder, announced] = [createDevice(), account.connect(), jest.fn()];
  const sync = () => synchronise(device.replica, cloudTransport(folder.files, name, announced));
  return { ...device, folder, announced, sync };
}

let account, a, b;
beforeEach(async () => {
  account = createFakeICloud();
  [a, b] = [phone(account, 'a'), phone(account, 'b')];
  await a.put('n', 'перша');
  await a.sync();
  a.folder.exchange();
});

test('says that a file is still downloading, sends its own meanwhile, and reads it once it is there', async () => {
  b.folder.exchange();
  await b.put('m', 'друга');
  await expect(b.sync()).rejects.toMatchObject({ fault: 'downloading' });
  expect(b.announced).toHaveBeenCalledTimes(1);
  b.folder.exchange();
  await b.sync();
  expect(await b.texts()).toEqual(['друга', 'перша']);
});

test('neither reads nor writes a file when nothing changed', async () => {
  const calls = [jest.spyOn(a.folder.files, 'readFile'), jest.spyOn(a.folder.files, 'writeFile')];
  await a.sync();
  for (const call of calls) expect(call).not.toHaveBeenCalled();
});

test('an emptied account deletes nothing, and is filled again', async () => {
  a.folder.erase();
  await a.sync();
  expect(await a.texts()).toEqual(['перша']);
  expect(await a.folder.files.readFile('/device-a.json')).toContain('перша');
});

test('a phone restored from an old backup does not write over its own file unread', async () => {
  const restored = phone(account, 'a');
  restored.folder.exchange();
  await restored.put('m', 'після відновлення');
  await expect(restored.sync()).rejects.toMatchObject({ fault: 'downloading' });
  restored.folder.exchange();
  await restored.sync();
  expect(await restored.texts()).toEqual(['перша', 'після відновлення']);
});

test.each([
  ['damaged', '{"format":1,"entr'],
  ['newer', '{"format":2}'],
])('another device’s %s file is reported, and the rest goes on', async (fault, text) => {
  await a.folder.files.writeFile('/device-c.json', text);
  await a.put('n', 'далі');
  await expect(a.sync()).rejects.toMatchObject({ fault });
  expect(await a.folder.files.readFile('/device-a.json')).toContain('далі');
});

test('its own damaged file is written anew', async () => {
  await a.folder.files.writeFile('/device-a.json', '');
  await a.sync();
  expect(await a.folder.files.readFile('/device-a.json')).toContain('перша');
});

test.each([{ full: true }, { signedIn: false }])('an edit waits out %j', async (trouble) => {
  Object.assign(a.folder.state, trouble);
  await a.put('n', 'пізніше');
  await expect(a.sync()).rejects.toMatchObject({ fault: 'cloud' });
  Object.assign(a.folder.state, { full: false, signedIn: true });
  await a.sync();
  expect(await a.folder.files.readFile('/device-a.json')).toContain('пізніше');
});
