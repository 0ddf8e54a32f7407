import { TokensService, UsersService, type App } from '@billetwise/backend';
import { IDEMPOTENCY_HEADER } from '@billetwise/core';
import { DataSource } from 'typeorm';
import { SAMPLE_CALCULATIONS } from './samples';

/** From a range that is reserved for fiction. */
export const DEMO_PHONE = '+12025550100';

/** Each sample is saved under its own key, so a restart adds no second copy and brings back none that was deleted. */
export async function stockDemoAccount(app: App): Promise<void> {
  const { manager } = app.get(DataSource);
  const tokens = app.get(TokensService);
  const user = await app.get(UsersService).findOrCreate(manager, DEMO_PHONE);
  const token = await tokens.issue(manager, user.id);
  for (const body of SAMPLE_CALCULATIONS) {
    const headers = { Authorization: `Bearer ${token}`, [IDEMPOTENCY_HEADER]: body.name };
    await app.inject({ method: 'POST', url: '/calculations', headers, body });
  }
  await tokens.revoke(token);
}
