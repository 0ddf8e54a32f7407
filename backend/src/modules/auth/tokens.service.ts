import { hash, randomBytes } from 'node:crypto';
import { LIMITS } from '@billetwise/core';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { signedOut } from '../../common/api-error';
import { TokenEntity } from './entities/token.entity';

const TOKEN_BYTES = 32;

/** A use is written down once an hour at most, so that reading stays a read. */
export const FIND_TOKEN_SQL = `
  SELECT owner_id AS "ownerId", used_at < now() - interval '1 hour' AS stale
  FROM tokens WHERE hash = $1 AND used_at > now() - interval '${LIMITS.tokenIdleDays} days'`;

/** A token is too long to guess, so its hash needs no key. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

@Injectable()
export class TokensService {
  constructor(private readonly database: DataSource) {}

  async issue(manager: EntityManager, ownerId: string): Promise<string> {
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    await manager.insert(TokenEntity, { hash: hashToken(token), ownerId });
    return token;
  }

  async ownerOf(token: string): Promise<string> {
    if (!token) throw signedOut();
    const tokenHash = hashToken(token);
    const [found] = await this.database.query<{ ownerId: string; stale: boolean }[]>(FIND_TOKEN_SQL, [tokenHash]);
    if (!found) throw signedOut();
    if (found.stale) await this.database.manager.update(TokenEntity, { hash: tokenHash }, { usedAt: () => 'now()' });
    return found.ownerId;
  }

  async revoke(token: string): Promise<void> {
    await this.database.manager.delete(TokenEntity, { hash: hashToken(token) });
  }
}
