import { useState } from 'react';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

interface ListSearch {
  /** The debounced text for the request, or undefined while it is empty. */
  search: string | undefined;
  searchField: { value: string; onChange(value: string): void };
}

export function useListSearch(): ListSearch {
  const [value, setValue] = useState('');
  return { search: useDebouncedValue(value.trim()) || undefined, searchField: { value, onChange: setValue } };
}
