import type { Clock } from '@/platform/clock';

import { deviceState } from '../device-state';

export const clock: Clock = { getNow: () => new Date(Date.now() + deviceState.getState().clockOffsetMs) };
