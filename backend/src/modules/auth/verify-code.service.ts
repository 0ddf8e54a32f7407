import { timingSafeEqual } from 'node:crypto';
import { LIMITS, type SignedIn } from '@billetwise/core';
import { Injectable } from '@nestjs/common';
import { DataSource, Not, type EntityManager } from 'typeorm';
import { ApiError } from '../../common/api-error';
import { olderThan } from '../../database/clock';
import { UsersService } from '../users/users.service';
import { GuessCountEntity } from './entities/guess-count.entity';
import { SentCodeEntity } from './entities/sent-code.entity';
import { KeyedHashes } from './keyed-hashes';
import { holdNumber, lockedOut } from './lockout';
import { TokensService } from './tokens.service';

async function liveCodeHash(manager: EntityManager, phoneHash: string): Promise<string | null> {
  const newest = await manager.findOne(SentCodeEntity, {
    where: { phoneHash, sentAt: Not(olderThan(LIMITS.codeLifeSec)) },
    order: { sentAt: 'DESC' },
  });
  return newest?.codeHash ?? null;
}

async function voidCodes(manager: EntityManager, phoneHash: string): Promise<void> {
  await manager.update(SentCodeEntity, { phoneHash }, { codeHash: null });
}

async function countWrongCode(manager: EntityManager, phoneHash: string, wrong: number): Promise<ApiError> {
  const attemptsLeft = LIMITS.wrongCodes - wrong;
  if (attemptsLeft > 0) {
    await manager.update(GuessCountEntity, { phoneHash }, { wrong });
    return new ApiError('wrong_code', 'That code is not right.', { attemptsLeft });
  }
  await manager.update(
    GuessCountEntity,
    { phoneHash },
    { wrong: 0, lockedUntil: () => `now() + interval '${LIMITS.lockoutSec} seconds'` },
  );
  await voidCodes(manager, phoneHash);
  return lockedOut(LIMITS.lockoutSec);
}

@Injectable()
export class VerifyCodeService {
  constructor(
    private readonly database: DataSource,
    private readonly hashes: KeyedHashes,
    private readonly users: UsersService,
    private readonly tokens: TokensService,
  ) {}

  async verify(phone: string, code: string): Promise<SignedIn> {
    const outcome = await this.database.transaction((manager) => this.judge(manager, phone, code));
    if (outcome instanceof ApiError) throw outcome;
    return outcome;
  }

  /** A wrong code is returned, because throwing it would roll back its count. */
  private async judge(manager: EntityManager, phone: string, code: string): Promise<SignedIn | ApiError> {
    const phoneHash = this.hashes.ofPhone(phone);
    const wrong = await holdNumber(manager, phoneHash);
    const expected = await liveCodeHash(manager, phoneHash);
    if (wrong === undefined || !expected)
      return new ApiError('code_expired', 'That code has expired. Ask for a new one.');
    if (!timingSafeEqual(Buffer.from(expected), Buffer.from(this.hashes.ofCode(phone, code)))) {
      return countWrongCode(manager, phoneHash, wrong + 1);
    }
    const user = await this.users.findOrCreate(manager, phone);
    await voidCodes(manager, phoneHash);
    await manager.update(GuessCountEntity, { phoneHash }, { wrong: 0, ownerId: user.id });
    return { token: await this.tokens.issue(manager, user.id), user };
  }
}
