import { FAMILY_DATA } from '@test/fixtures/widget-snapshots';
import { buildData, buildLocalizer, buildSession, NOW } from '@test/support/builders';

import { listWidgetPreviews } from '@/domain/widgets/previews';
import { buildWidgetSnapshot } from '@/domain/widgets/snapshot';

async function listPreviews(data, now = NOW) {
  return listWidgetPreviews(await buildWidgetSnapshot(data, now, buildLocalizer()), now);
}

test('each preview after the current one shows the phase that it is named for', async () => {
  const previews = await listPreviews(FAMILY_DATA);

  expect(Object.fromEntries(previews.map(({ name, entry }) => [name, entry.phase]))).toEqual({
    now: 'inClass',
    beforeSchool: 'beforeSchool',
    inClass: 'inClass',
    betweenClasses: 'betweenClasses',
    done: 'done',
    noClasses: 'noClasses',
  });
});

test('a single class that ends at midnight has no preview of a break or a finished day', async () => {
  const previews = await listPreviews(buildData({ sessions: [buildSession({ startMin: 1390 })] }));

  expect(previews.map(({ name }) => name)).toEqual(['now', 'beforeSchool', 'inClass', 'noClasses']);
});

test.each([
  ['11:32', '18:00 left', 0.64],
  ['06:55', 'in 2:05:00', 0],
])('the timer at %s reads %s', async (time, phrase, progress) => {
  const [{ timer }] = await listPreviews(FAMILY_DATA, new Date(`2027-03-10T${time}`));

  expect(timer).toMatchObject({ phrase, progress });
});
