import { createFakeAdapters } from '@test/fakes/adapters';
import storageV1 from '@test/fixtures/storage-v1.json';
import { launchStore } from '@test/support/launch-store';

test('opens everything that storage version 1 holds', async () => {
  const { timetables, sessions, settings, vacations, wallpaper } = storageV1;
  const adapters = createFakeAdapters();
  for (const [key, value] of Object.entries(storageV1)) adapters.storage.entries[key] = JSON.stringify(value);

  const { getData } = await launchStore({ adapters });

  expect(getData()).toMatchObject({ timetables, sessions, settings, vacations, wallpaper });
});
