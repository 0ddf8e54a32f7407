import { createHmac } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import ipaddr from 'ipaddr.js';
import { SETTINGS, type Settings } from '../../config/settings';

/** One IPv6 customer has a whole /64 to send from. */
const NETWORK_BYTES = 8;

/** Numbers, codes and addresses are few enough to try them all, so their hashes are keyed. */
@Injectable()
export class KeyedHashes {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  ofPhone(phone: string): string {
    return this.hash(`phone ${phone}`);
  }

  ofCode(phone: string, code: string): string {
    return this.hash(`code ${phone} ${code}`);
  }

  ofAddress(address: string): string {
    const network = ipaddr.isValid(address) ? ipaddr.process(address).toByteArray().slice(0, NETWORK_BYTES) : [];
    return this.hash(`address ${network.join('.')}`);
  }

  private hash(text: string): string {
    return createHmac('sha256', this.settings.AUTH_SECRET).update(text).digest('base64url');
  }
}
