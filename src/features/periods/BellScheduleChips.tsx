import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';

type BellScheduleChipsProps<Option> = PropsWithChildren<{
  /** The first is the usual bell schedule. */
  options: Option[];
  selectedId: string;
  onSelect: (option: Option) => void;
}>;

/** `children` are chips that follow the options. */
export function BellScheduleChips<Option extends { id: string; name: string }>({
  options,
  selectedId,
  onSelect,
  children,
}: BellScheduleChipsProps<Option>): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup>
      {options.map((option, index) => (
        <Chip
          key={option.id}
          label={option.name || t(index === 0 ? 'periods.usual' : 'periods.names.specialDay')}
          isSelected={option.id === selectedId}
          onPress={() => onSelect(option)}
        />
      ))}
      {children}
    </ChipGroup>
  );
}
