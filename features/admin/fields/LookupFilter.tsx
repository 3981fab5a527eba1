import { useState, type ReactNode } from 'react';
import { FilterButton } from '@/components/forms/FilterMenu';
import { RECORD_KINDS } from '../recordKinds';
import type { Lookup, LookupOption } from './lookups';
import { LookupSheet } from './LookupSheet';

interface LookupFilterProps {
  title: string;
  /** Shown while no record is chosen. */
  emptyLabel: string;
  lookup: Lookup;
  value: LookupOption | undefined;
  onChange(value: LookupOption | undefined): void;
}

export function LookupFilter({ title, emptyLabel, lookup, value, onChange }: LookupFilterProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <FilterButton
        icon={RECORD_KINDS[lookup.kind].icon}
        label={value?.name ?? emptyLabel}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <LookupSheet
          title={title}
          lookup={lookup}
          selectedId={value?.id}
          clearLabel={emptyLabel}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
