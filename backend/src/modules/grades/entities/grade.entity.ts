import type { Grade } from '@billetwise/core';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('grades')
export class GradeEntity {
  @PrimaryColumn('text')
  id!: string;

  /** A hash of `fields`. The table's version is the hash of all of these. */
  @Column('text')
  digest!: string;

  @Column('json')
  fields!: Grade;
}
