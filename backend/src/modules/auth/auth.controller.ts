import type { CodeSent, SignedIn } from '@billetwise/core';
import { Body, Controller, HttpCode, HttpStatus, Ip, Post, Req } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import { ZodValidationPipe } from 'nestjs-zod';
import { bearerToken, Public } from './access';
import { CodeSentDto, SendCodeDto, SignedInDto, VerifyCodeDto } from './dto/sign-in.dto';
import { SendCodeService } from './send-code.service';
import { TokensService } from './tokens.service';
import { VerifyCodeService } from './verify-code.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly sending: SendCodeService,
    private readonly verifying: VerifyCodeService,
    private readonly tokens: TokensService,
  ) {}

  @Public()
  @Post('otp/send')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Send a sign-in code by SMS' })
  @ApiOkResponse({ type: CodeSentDto })
  send(@Body(ZodValidationPipe) body: SendCodeDto, @Ip() address: string): Promise<CodeSent> {
    return this.sending.send(body.phone, address);
  }

  @Public()
  @Post('otp/verify')
  @HttpCode(HttpStatus.OK)
  @ApiOperation({ summary: 'Exchange the code for a token, opening an account on first use' })
  @ApiOkResponse({ type: SignedInDto })
  verify(@Body(ZodValidationPipe) body: VerifyCodeDto): Promise<SignedIn> {
    return this.verifying.verify(body.phone, body.code);
  }

  @Post('logout')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiBearerAuth()
  @ApiOperation({ summary: 'End this token' })
  logout(@Req() request: FastifyRequest): Promise<void> {
    return this.tokens.revoke(bearerToken(request));
  }
}
