import type { Scheduler } from '@/platform/scheduler';

// SKELETON
export function createScheduler(): Scheduler {
  return {} as Scheduler;
}
