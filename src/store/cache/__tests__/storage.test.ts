import { z } from 'zod';

import { createFakeKeyValueStorage } from '../../../../dev/keyValueStorage.fake';
import { readEntries, writeEntries } from '../storage';

const VERSION_1 = { name: 'sample', schema: z.number() };
const VERSION_2 = { name: 'sample', schema: z.string(), migrations: [String] };
const VERSION_3 = {
  name: 'sample',
  schema: z.array(z.string()),
  migrations: [String, (text: unknown) => [text]],
};

it.each([
  { version: 1, format: VERSION_1, entry: 7 },
  { version: 2, format: VERSION_2, entry: '7' },
  { version: 3, format: VERSION_3, entry: ['7'] },
])('reads a version $version entry as version 3', async ({ format, entry }) => {
  const storage = createFakeKeyValueStorage();
  await writeEntries(storage, format, {}, { first: entry });

  const entries = await readEntries(
    storage,
    VERSION_3,
    await storage.getAllKeys(),
  );

  expect(entries).toEqual({ first: ['7'] });
});

it.each([
  '',
  '{"version":1,"da',
  'null',
  '{"data":7}',
  '{"version":1,"data":"seven"}',
])('deletes the corrupt entry %j and keeps the others', async text => {
  const storage = createFakeKeyValueStorage();
  await writeEntries(storage, VERSION_1, {}, { first: 1 });
  await storage.setMany({ 'account/sample/second': text });

  const entries = await readEntries(
    storage,
    VERSION_1,
    await storage.getAllKeys(),
  );

  expect(entries).toEqual({ first: 1 });
  expect(await storage.getAllKeys()).toEqual(['account/sample/first']);
});
