import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';

import { PatternFields } from './PatternFields';
import { PeriodList } from './PeriodList';
import type { PeriodFormState } from './use-period-form';

/** The generator and its periods, for a `ScreenBody`. Render `PeriodFormSheets` after the `Screen`. */
export function PeriodForm({ form }: { form: PeriodFormState }): ReactElement {
  return (
    <>
      <PatternFields form={form} />
      <Divider />
      <PeriodList form={form} />
    </>
  );
}
