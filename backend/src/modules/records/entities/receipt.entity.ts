import { Column, PrimaryColumn } from 'typeorm';
import { OwnedEntity } from '../../users/entities/user.entity';

/** Proof that the change with this Idempotency-Key was applied. */
@OwnedEntity('receipts')
export class ReceiptEntity {
  @PrimaryColumn('uuid', { name: 'owner_id' })
  ownerId!: string;

  @PrimaryColumn('text')
  list!: string;

  @PrimaryColumn('text')
  key!: string;

  @Column('uuid', { name: 'record_id' })
  recordId!: string;
}
