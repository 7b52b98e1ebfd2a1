import { useState } from 'react';

import type { PeriodPattern } from '@/domain/timetable/periods/period-pattern';
import type { PeriodSetup } from '@/domain/timetable/periods/period-setup';

type OpenSheet = { kind: 'pattern'; field: keyof PeriodPattern } | { kind: 'period'; index: number } | null;

export type PeriodFormState = {
  setup: PeriodSetup;
  setSetup: (setup: PeriodSetup) => void;
  openSheet: OpenSheet;
  setOpenSheet: (openSheet: OpenSheet) => void;
};

/** Holds the state that `PeriodForm` and `PeriodFormSheets` share. Check `describeSetupError` before storing it. */
export function usePeriodForm(createInitialSetup: () => PeriodSetup): PeriodFormState {
  const [setup, setSetup] = useState(createInitialSetup);
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  return { setup, setSetup, openSheet, setOpenSheet };
}
