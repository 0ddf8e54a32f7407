import { Column, Index, PrimaryColumn } from 'typeorm';
import { OwnedEntity } from '../../users/entities/user.entity';

@OwnedEntity('tokens')
export class TokenEntity {
  @PrimaryColumn('text')
  hash!: string;

  @Index('tokens_by_owner')
  @Column('uuid', { name: 'owner_id' })
  ownerId!: string;

  @Index('tokens_by_use')
  @Column('timestamptz', { name: 'used_at', default: () => 'now()' })
  usedAt!: Date;
}
