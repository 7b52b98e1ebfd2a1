import { createSerialJob } from '@/store/serial-job';

test('requests made before a run starts share that run', async () => {
  const runJob = jest.fn(async () => {});
  const requestRun = createSerialJob(runJob);

  await Promise.all([requestRun(), requestRun(), requestRun()]);

  expect(runJob).toHaveBeenCalledTimes(1);
});

test('a request during a run starts another run after it ends', async () => {
  const events = [];
  const requestRun = createSerialJob(async () => {
    events.push('start');
    await new Promise((resolve) => setTimeout(resolve));
    events.push('end');
  });

  requestRun();
  await Promise.resolve();
  await requestRun();

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});
