import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { UserEntity } from '../../users/entities/user.entity';

/** One number's wrong codes. Its row lock puts that number's sends and guesses in a line. */
@Entity('guess_counts')
export class GuessCountEntity {
  @PrimaryColumn('text', { name: 'phone_hash' })
  phoneHash!: string;

  @Index('guess_counts_by_owner')
  @ForeignKey(() => UserEntity, { name: 'guess_counts_owner', onDelete: 'SET NULL' })
  @Column('uuid', { name: 'owner_id', nullable: true })
  ownerId!: string | null;

  @Column('integer', { default: 0 })
  wrong!: number;

  @Column('timestamptz', { name: 'locked_until', nullable: true })
  lockedUntil!: Date | null;

  @Column('timestamptz', { name: 'touched_at', default: () => 'now()' })
  touchedAt!: Date;
}
