import { runCommand } from '../common/run-command';
import { SentCodeEntity } from '../modules/auth/entities/sent-code.entity';
import { TokenEntity } from '../modules/auth/entities/token.entity';
import { UserEntity } from '../modules/users/entities/user.entity';
import { withDatabase } from './with-database';

// A restore rewinds every revision. With no token a phone must sign in, sees the new epoch, and sends back all that it holds.
runCommand(async () => {
  const { affected } = await withDatabase((database) =>
    database.transaction(async (manager) => {
      await manager.updateAll(SentCodeEntity, { codeHash: null });
      await manager.deleteAll(TokenEntity);
      return manager.updateAll(UserEntity, { epoch: () => 'gen_random_uuid()' });
    }),
  );
  console.log(`Accounts signed out: ${affected}. Each phone sends its saved work back when it signs in.`);
});
