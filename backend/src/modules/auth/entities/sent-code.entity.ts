import { Column, CreateDateColumn, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';

/** One SMS. All of them count toward the caps, and only a number's newest can sign in. */
@Entity('sent_codes')
@Index('sent_codes_by_phone', ['phoneHash', 'sentAt'])
@Index('sent_codes_by_address', ['addressHash', 'sentAt'])
@Index('sent_codes_by_time', ['sentAt'])
export class SentCodeEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text', { name: 'phone_hash' })
  phoneHash!: string;

  @Column('text', { name: 'address_hash' })
  addressHash!: string;

  /** Null once it is used, or voided by a lockout. */
  @Column('text', { name: 'code_hash', nullable: true })
  codeHash!: string | null;

  @CreateDateColumn({ type: 'timestamptz', name: 'sent_at' })
  sentAt!: Date;
}
