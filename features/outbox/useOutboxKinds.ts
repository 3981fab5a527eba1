import { useMemo } from 'react';
import { useModules } from '../modules/ModulesContext';
import { photoKind } from './photoKind';
import type { OutboxKind } from './types';

/** Returns every kind by name. */
export function useOutboxKinds(): Map<string, OutboxKind> {
  const modules = useModules();
  return useMemo(() => indexOutboxKinds(modules), [modules]);
}

export function indexOutboxKinds(modules: { outboxKinds?: OutboxKind[] }[]): Map<string, OutboxKind> {
  const kinds: OutboxKind[] = [photoKind, ...modules.flatMap((module) => module.outboxKinds ?? [])];
  return new Map(kinds.map((kind) => [kind.name, kind]));
}
