import type { AnalysisJob, AnalysisKind } from '@billetwise/core';
import { Column, CreateDateColumn, Index, PrimaryColumn } from 'typeorm';
import { OwnedEntity } from '../../users/entities/user.entity';

@OwnedEntity('analyses')
@Index('analyses_by_owner', ['ownerId', 'createdAt'])
export class AnalysisEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid', { name: 'owner_id' })
  ownerId!: string;

  @Column('text')
  kind!: AnalysisKind;

  @Column('text', { default: 'pending' })
  status!: AnalysisJob['status'];

  /** Erased when the job ends. */
  @Column('bytea', { nullable: true })
  image!: Buffer | null;

  @Column('json', { nullable: true })
  result!: AnalysisJob['result'];

  @Column('text', { nullable: true })
  error!: string | null;

  @CreateDateColumn({ type: 'timestamptz', name: 'created_at' })
  createdAt!: Date;
}
