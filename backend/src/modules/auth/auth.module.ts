import { Module, type DynamicModule } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { UsersModule } from '../users/users.module';
import { AuthController } from './auth.controller';
import { KeyedHashes } from './keyed-hashes';
import { SendCodeService } from './send-code.service';
import { SMS_SENDER, type SmsSender } from './sms-sender';
import { TokenGuard } from './token.guard';
import { TokensService } from './tokens.service';
import { VerifyCodeService } from './verify-code.service';

@Module({
  imports: [UsersModule],
  controllers: [AuthController],
  providers: [
    KeyedHashes,
    SendCodeService,
    VerifyCodeService,
    TokensService,
    { provide: APP_GUARD, useClass: TokenGuard },
  ],
})
export class AuthModule {
  static register(smsSender: SmsSender): DynamicModule {
    return { module: AuthModule, providers: [{ provide: SMS_SENDER, useValue: smsSender }] };
  }
}
