import { Index } from 'typeorm';
import { SyncedRecordEntity } from '../../records/entities/synced-record.entity';
import { OwnedEntity } from '../../users/entities/user.entity';

@OwnedEntity('materials')
@Index('materials_by_revision', ['ownerId', 'revision'])
export class MaterialEntity extends SyncedRecordEntity {}
