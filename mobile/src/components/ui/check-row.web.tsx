import type { ReactNode } from 'react';
import type { CheckRowProps } from './check-row';

/** In a browser the box is a real input, which only a label around it can name. */
export function CheckRow({ name, className, box, children }: CheckRowProps): ReactNode {
  return (
    <label aria-label={name} className={`flex cursor-pointer ${className}`}>
      {box}
      {children}
    </label>
  );
}
