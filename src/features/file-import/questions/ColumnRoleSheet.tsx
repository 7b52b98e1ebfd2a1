import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { COLUMN_ROLES, type ColumnRole } from '@/domain/import/spreadsheet/list/class-list';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';

type ColumnRoleSheetProps = {
  name: string;
  summary: string;
  selectedRole: ColumnRole;
  onSelect: (role: ColumnRole) => void;
  onClose: () => void;
};

export function ColumnRoleSheet({
  name,
  summary,
  selectedRole,
  onSelect,
  onClose,
}: ColumnRoleSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheetRef = useRef<SheetRef>(null);

  function selectRole(role: ColumnRole): void {
    onSelect(role);
    sheetRef.current?.close();
  }

  return (
    <Sheet ref={sheetRef} title={name} onClose={onClose}>
      <ChipGroup label={summary}>
        {COLUMN_ROLES.map((role) => (
          <Chip
            key={role}
            label={t(`spreadsheetImport.roles.${role}`)}
            isSelected={role === selectedRole}
            onPress={() => selectRole(role)}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
