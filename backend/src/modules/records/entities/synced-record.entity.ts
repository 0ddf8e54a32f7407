import { Column, PrimaryColumn } from 'typeorm';

/** A delete leaves only the id and revision, so that other phones learn of it. */
export abstract class SyncedRecordEntity {
  @PrimaryColumn('uuid', { name: 'owner_id' })
  ownerId!: string;

  @PrimaryColumn('uuid')
  id!: string;

  @Column('integer')
  revision!: number;

  /** Lets a page be cut to size without reading the records in it. */
  @Column('integer', { name: 'size_bytes' })
  sizeBytes!: number;

  @Column('timestamptz', { name: 'created_at', nullable: true })
  createdAt!: Date | null;

  @Column('timestamptz', { name: 'updated_at', nullable: true })
  updatedAt!: Date | null;

  /** Not jsonb, which would reorder keys and spell 1e300 out in full. */
  @Column('json', { nullable: true })
  fields!: object | null;
}
