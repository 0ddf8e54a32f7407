import type { Unit, User } from '@billetwise/core';
import { Inject, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository, type EntityManager } from 'typeorm';
import { signedOut } from '../../common/api-error';
import { SETTINGS, type Settings } from '../../config/settings';
import { GuessCountEntity } from '../auth/entities/guess-count.entity';
import { UserEntity } from './entities/user.entity';

@Injectable()
export class UsersService {
  constructor(
    @InjectRepository(UserEntity) private readonly users: Repository<UserEntity>,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async findOrCreate(manager: EntityManager, phone: string): Promise<User> {
    await manager.createQueryBuilder().insert().into(UserEntity).values({ phone }).orIgnore().execute();
    return this.present(await manager.findOneBy(UserEntity, { phone }));
  }

  async find(id: string): Promise<User> {
    return this.present(await this.users.findOneBy({ id }));
  }

  async setDefaultUnit(id: string, defaultUnit: Unit): Promise<User> {
    await this.users.update({ id }, { defaultUnit });
    return this.find(id);
  }

  /** The number's wrong guesses stay for a day more, so that deleting an account does not lift a lockout. */
  async remove(id: string): Promise<void> {
    await this.users.manager.transaction(async (manager) => {
      await manager.update(GuessCountEntity, { ownerId: id }, { touchedAt: () => 'now()' });
      await manager.delete(UserEntity, { id });
    });
  }

  private present(user: UserEntity | null): User {
    if (!user) throw signedOut();
    const { id, phone, defaultUnit, epoch, createdAt } = user;
    return { id, phone, defaultUnit, epoch, createdAt: createdAt.toISOString(), features: this.settings.FEATURES };
  }
}
