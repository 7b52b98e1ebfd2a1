import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';

import { createId } from '@/domain/common/id';
import { describeEditError } from '@/domain/text/edit-error-text';
import { SCHEDULE_LIMITS } from '@/domain/timetable/limits';
import {
  addBellDraft,
  type BellDraft,
  getUsualSetup,
  type PeriodsDraft,
  removeBellDraft,
  updateBellDraft,
} from '@/domain/timetable/periods/periods-draft';
import { Chip } from '@/ui/Chip';
import { PeriodFormSheets } from '@/ui/periods/PeriodFormSheets';
import type { PeriodFormState } from '@/ui/periods/use-period-form';
import { Screen } from '@/ui/screen/Screen';
import { ScreenBody } from '@/ui/screen/ScreenContent';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useLocalizer } from '@/ui/use-localizer';

import { BellDatesSheet } from './BellDatesSheet';
import { BellNameSheet } from './BellNameSheet';
import { BellScheduleChips } from './BellScheduleChips';
import { FillEvenlySheet } from './FillEvenlySheet';
import { type BellSheetName, OtherTimesFields } from './OtherTimesFields';
import { UsualTimesFields } from './UsualTimesFields';

type PeriodsEditorProps = {
  /** The bell schedule that is selected at first. */
  initialId: string;
  draft: PeriodsDraft;
  bellDrafts: BellDraft[];
  footer: ReactNode;
  onChange: (draft: PeriodsDraft) => void;
};

/** Edits one bell schedule of `draft` at a time. */
export function PeriodsEditor({ initialId, draft, bellDrafts, footer, onChange }: PeriodsEditorProps): ReactElement {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const showToast = useShowToast();
  const [selectedId, setSelectedId] = useState(initialId);
  const [openSheet, setOpenSheet] = useState<PeriodFormState['openSheet']>(null);
  const [openBellSheet, setOpenBellSheet] = useState<BellSheetName | null>(null);
  const selected = bellDrafts.find(({ id }) => id === selectedId) ?? bellDrafts[0]!;
  const { setup } = selected;
  const updateSelected = (changes: Partial<BellDraft>): void => onChange(updateBellDraft(draft, selected.id, changes));
  const form: PeriodFormState = { setup, setSetup: (next) => updateSelected({ setup: next }), openSheet, setOpenSheet };
  const closeBellSheet = (): void => setOpenBellSheet(null);

  function addBellSchedule(): void {
    if (bellDrafts.length >= SCHEDULE_LIMITS.bellSchedules)
      return showToast({ message: describeEditError({ code: 'limitExceeded', limit: 'bellSchedules' }, localizer) });
    const id = createId();
    onChange(addBellDraft(draft, id));
    setSelectedId(id);
  }

  return (
    <>
      <Screen header={<ScreenHeader title={translate('periods.title')} />} footer={footer}>
        <ScreenBody>
          <BellScheduleChips options={bellDrafts} selectedId={selected.id} onSelect={({ id }) => setSelectedId(id)}>
            <Chip
              role="button"
              icon={Plus}
              label={translate('periods.other.title')}
              accessibleName={translate('periods.other.add')}
              onPress={addBellSchedule}
            />
          </BellScheduleChips>
          {setup.isUsual ? (
            <UsualTimesFields
              form={form}
              prefersHourRows={draft.prefersHourRows}
              onChangeHourRows={(prefersHourRows) => onChange({ ...draft, prefersHourRows })}
            />
          ) : (
            <OtherTimesFields bellDraft={selected} form={form} onChange={updateSelected} onOpen={setOpenBellSheet} />
          )}
        </ScreenBody>
      </Screen>
      <PeriodFormSheets form={form} offersNotHeld={bellDrafts.length > 1} />
      {openBellSheet === 'dates' && (
        <BellDatesSheet bellDraft={selected} onChange={(dates) => updateSelected({ dates })} onClose={closeBellSheet} />
      )}
      {openBellSheet === 'fill' && (
        <FillEvenlySheet
          setup={setup}
          usualStartMin={getUsualSetup(draft).pattern.startMin}
          onChange={form.setSetup}
          onClose={closeBellSheet}
        />
      )}
      {openBellSheet === 'name' && (
        <BellNameSheet
          initialName={selected.name}
          onRename={(name) => updateSelected({ name })}
          onDelete={() => onChange(removeBellDraft(draft, selected.id))}
          onClose={closeBellSheet}
        />
      )}
    </>
  );
}
