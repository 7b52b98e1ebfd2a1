// SKELETON
export type Scheduler = object;
