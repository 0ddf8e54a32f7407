import type { ReactNode } from 'react';
import { Field, type FieldProps } from './field';

/** A calculation's name. Typing replaces the one that is offered. */
export function NameField(props: Omit<FieldProps, 'label'>): ReactNode {
  return <Field label="Name" selectTextOnFocus enterKeyHint="done" {...props} />;
}
