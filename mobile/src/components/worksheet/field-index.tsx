import type { Outcome } from '@billetwise/core';
import { createContext, use, useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

interface IndexedField {
  /** Its key in an outcome's `problems`. */
  key: string;
  /** Its name in an outcome's `needed`. */
  label: string;
  input: RefObject<TextInput | null>;
}

const newIndex = (): StoreApi<IndexedField[]> => createStore<IndexedField[]>(() => []);
const FieldIndexContext = createContext(newIndex());

/** Knows the fields on a tool's page, so that the readout can lead to one that is scrolled out of sight. */
export function FieldIndex({ children }: { children: ReactNode }): ReactNode {
  const [index] = useState(newIndex);
  return <FieldIndexContext value={index}>{children}</FieldIndexContext>;
}

/** Lists a field while it is on the page. Gives the ref for its input. */
export function useIndexedField(key: string, label: string): RefObject<TextInput | null> {
  const index = use(FieldIndexContext);
  const input = useRef<TextInput>(null);
  useEffect(() => {
    index.setState((fields) => [...fields, { key, label, input }], true);
    return () => index.setState((fields) => fields.filter((field) => field.input !== input), true);
  }, [index, key, label]);
  return input;
}

function firstGaps({ problems, needed }: Outcome): (string | undefined)[] {
  return [Object.keys(problems)[0], needed[0]?.split(' or ')[0]];
}

/** The first field that is refused or, with none refused, the first that is still empty. */
export function useAwaitedField(): (IndexedField & { refused: boolean }) | undefined {
  const [problem, need] = useWatch(useWorksheet(), ({ outcome }) => firstGaps(outcome));
  const awaited = useStore(use(FieldIndexContext), (fields) =>
    fields.find(({ key, label }) => (problem ? key === problem : label === need)),
  );
  return awaited && { ...awaited, refused: !!problem };
}
