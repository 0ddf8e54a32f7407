import type { Unit } from '@billetwise/core';
import { Column, CreateDateColumn, Entity, ForeignKey, PrimaryGeneratedColumn, Unique } from 'typeorm';

@Entity('users')
@Unique('users_phone', ['phone'])
export class UserEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text')
  phone!: string;

  @Column('text', { name: 'default_unit', default: 'mm' })
  defaultUnit!: Unit;

  @Column('uuid', { generated: 'uuid' })
  epoch!: string;

  /** Raised inside each write. It is that record's revision, and the lists' cursor. */
  @Column('integer', { default: 0 })
  revision!: number;

  /** Kept in step by each write, so that a save does not count rows. */
  @Column('integer', { name: 'calculations_held', default: 0 })
  calculationsHeld!: number;

  @Column('integer', { name: 'materials_held', default: 0 })
  materialsHeld!: number;

  @CreateDateColumn({ type: 'timestamptz', name: 'created_at' })
  createdAt!: Date;
}

/** A table whose rows go when the user in their `ownerId` does. */
export function OwnedEntity(table: string): ClassDecorator {
  return (entity) => {
    Entity(table)(entity);
    ForeignKey(() => UserEntity, ['ownerId'], ['id'], { name: `${table}_owner`, onDelete: 'CASCADE' })(entity);
  };
}
