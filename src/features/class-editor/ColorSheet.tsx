import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { canShareColor } from '@/domain/timetable/class-form/shared-fields';
import { ColorGrid } from '@/ui/pickers/ColorGrid';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';

import { type PickerProps, useFormField, useFormState } from './form-store';

export function ColorSheet({ onClose }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const sheetRef = useRef<SheetRef>(null);
  const [color, setColor] = useFormField('color');
  const subject = useFormState((state) => (canShareColor(state) ? state.target.session?.subject : undefined));
  const isShared = useFormState((state) => state.sharing.isColorShared ?? true);
  const setSharing = useFormState((state) => state.setSharing);

  function selectColor(selectedColor: string): void {
    setColor(selectedColor);
    sheetRef.current?.close();
  }

  return (
    <Sheet ref={sheetRef} title={t('common.fields.color')} onClose={onClose}>
      <ColorGrid value={color} onChange={selectColor} />
      {subject !== undefined && (
        <SwitchRow
          title={t('classEditor.applyToSubject', { subject })}
          isOn={isShared}
          onChange={(isColorShared) => setSharing({ isColorShared })}
        />
      )}
    </Sheet>
  );
}
