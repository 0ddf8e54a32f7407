import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { bearerToken, Public, type SignedRequest } from './access';
import { TokensService } from './tokens.service';

@Injectable()
export class TokenGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly tokens: TokensService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get(Public, context.getHandler()) === undefined) {
      const request = context.switchToHttp().getRequest<SignedRequest>();
      request.callerId = await this.tokens.ownerOf(bearerToken(request));
    }
    return true;
  }
}
