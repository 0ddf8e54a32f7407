import { Inject, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { LOG, type Log } from '../../common/log';
import { Routine } from '../../common/routine';
import { sweep } from './sweep';

const SWEEP_EVERY_MS = 30_000;

@Injectable()
export class UpkeepService extends Routine {
  constructor(
    private readonly database: DataSource,
    @Inject(LOG) log: Log,
  ) {
    super('sweep', SWEEP_EVERY_MS, log);
  }

  protected step(): Promise<void> {
    return sweep(this.database.manager);
  }
}
