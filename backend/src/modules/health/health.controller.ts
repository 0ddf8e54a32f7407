import { setTimeout as sleep } from 'node:timers/promises';
import { Controller, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { DataSource } from 'typeorm';
import { ApiError } from '../../common/api-error';
import { Public } from '../auth/access';

const PATIENCE_MS = 3000;

@Controller('health')
export class HealthController {
  constructor(private readonly database: DataSource) {}

  @Public()
  @Get()
  @ApiOperation({ summary: '200 while the database answers, else 503' })
  async check(): Promise<{ status: 'ok' }> {
    const answer = await Promise.race([
      this.database.query('SELECT 1').catch(() => null),
      sleep(PATIENCE_MS, null, { ref: false }),
    ]);
    if (!answer) throw new ApiError('unavailable', 'The database does not answer.');
    return { status: 'ok' };
  }
}
