import { randomInt, randomUUID } from 'node:crypto';
import { LIMITS, type CodeSent, type ErrorCode } from '@billetwise/core';
import { Inject, Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { ApiError } from '../../common/api-error';
import { LOG, type Log } from '../../common/log';
import { SETTINGS, type Settings } from '../../config/settings';
import { exclusively } from '../../database/exclusively';
import { DAY_SEC, HOUR_SEC, waitSecFor, type Rate } from '../../database/clock';
import { GuessCountEntity } from './entities/guess-count.entity';
import { SentCodeEntity } from './entities/sent-code.entity';
import { KeyedHashes } from './keyed-hashes';
import { holdNumber } from './lockout';
import { SMS_SENDER, type SmsSender } from './sms-sender';

type Sender = Pick<SentCodeEntity, 'phoneHash' | 'addressHash'>;

interface Cap extends Rate {
  among: Partial<Sender>;
  code?: ErrorCode;
  message: string;
}

/** The longest wait comes first. */
function capsOn({ phoneHash, addressHash }: Sender, { CODES_PER_DAY, CODES_PER_ADDRESS_HOUR }: Settings): Cap[] {
  return [
    {
      among: { phoneHash },
      most: LIMITS.codesPerNumberDay,
      windowSec: DAY_SEC,
      message: `A number can get at most ${LIMITS.codesPerNumberDay} codes a day.`,
    },
    {
      among: {},
      most: CODES_PER_DAY,
      windowSec: DAY_SEC,
      message: `This server sends at most ${CODES_PER_DAY} codes a day.`,
    },
    {
      among: { addressHash },
      most: CODES_PER_ADDRESS_HOUR,
      windowSec: HOUR_SEC,
      message: `One network can ask for at most ${CODES_PER_ADDRESS_HOUR} codes an hour.`,
    },
    {
      among: { phoneHash },
      most: 1,
      windowSec: LIMITS.resendAfterSec,
      code: 'resend_too_soon',
      message: `A code was sent less than ${LIMITS.resendAfterSec} seconds ago.`,
    },
  ];
}

@Injectable()
export class SendCodeService {
  constructor(
    private readonly database: DataSource,
    private readonly hashes: KeyedHashes,
    @Inject(SMS_SENDER) private readonly sms: SmsSender,
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(LOG) private readonly log: Log,
  ) {}

  /** The code is stored first and taken back on a refusal, so no lock is held while the gateway thinks. */
  async send(phone: string, address: string): Promise<CodeSent> {
    const id = randomUUID();
    const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
    const sender = { phoneHash: this.hashes.ofPhone(phone), addressHash: this.hashes.ofAddress(address) };
    await exclusively(this.database, 'code caps', async (manager) => {
      await this.admit(manager, sender);
      await manager.insert(SentCodeEntity, { id, ...sender, codeHash: this.hashes.ofCode(phone, code) });
    });

    const outcome = await this.sms.sendCode(phone, code);
    if (outcome.status === 'sent') return { resendAfterSec: LIMITS.resendAfterSec, expiresInSec: LIMITS.codeLifeSec };
    this.log.error({ cause: outcome.cause }, `SMS ${outcome.status}`);
    if (outcome.status === 'unconfirmed') {
      throw new ApiError('sms_unconfirmed', 'The SMS service is slow. If the code arrives, it will work.', {
        retryAfterSec: LIMITS.resendAfterSec,
      });
    }
    await this.database.manager.delete(SentCodeEntity, { id });
    throw new ApiError('sms_failed', 'The code could not be sent. Check the number and try again.');
  }

  private async admit(manager: EntityManager, sender: Sender): Promise<void> {
    await manager.upsert(GuessCountEntity, { phoneHash: sender.phoneHash, touchedAt: () => 'now()' }, ['phoneHash']);
    await holdNumber(manager, sender.phoneHash);
    for (const { among, code = 'too_many_codes', message, ...rate } of capsOn(sender, this.settings)) {
      const retryAfterSec = await waitSecFor(
        manager.createQueryBuilder(SentCodeEntity, 'sent').where(among),
        'sent_at',
        rate,
      );
      if (retryAfterSec > 0) throw new ApiError(code, message, { retryAfterSec });
    }
  }
}
