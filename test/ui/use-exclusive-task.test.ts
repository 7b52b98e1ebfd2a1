import { renderHook } from '@testing-library/react-native';

import { useExclusiveTask } from '@/ui/use-exclusive-task';

test('ignores a call during a task', async () => {
  const runExclusively = renderHook(useExclusiveTask).result.current;

  expect(await Promise.all([runExclusively(async () => 1), runExclusively(async () => 2)])).toEqual([1, null]);
});

test('runs the next task after one has failed', async () => {
  const runExclusively = renderHook(useExclusiveTask).result.current;
  await runExclusively(() => Promise.reject(new Error('runTask failed'))).catch(() => {});

  expect(await runExclusively(async () => 2)).toBe(2);
});
