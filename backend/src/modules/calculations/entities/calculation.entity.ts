import { Index } from 'typeorm';
import { SyncedRecordEntity } from '../../records/entities/synced-record.entity';
import { OwnedEntity } from '../../users/entities/user.entity';

@OwnedEntity('calculations')
@Index('calculations_by_revision', ['ownerId', 'revision'])
export class CalculationEntity extends SyncedRecordEntity {}
