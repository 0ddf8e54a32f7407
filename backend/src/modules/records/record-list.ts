import type { ZodDto } from 'nestjs-zod';
import type * as z from 'zod';

export type ListName = 'calculations' | 'materials';

/** All that tells one synced list from another. */
export interface RecordList {
  /** Its route, its table and its key in LIMITS. */
  name: ListName;
  noun: string;
  /** Changing only these leaves `updatedAt` alone. */
  undatedFields: string[];
  dto: {
    item: ZodDto;
    page: ZodDto;
    create: ZodDto<z.ZodType<{ id?: string }>>;
    update: ZodDto<z.ZodType<{ baseRevision?: number }>>;
  };
}

export const RECORD_LIST = Symbol('record list');
