import { codeSentSchema, sendCodeSchema, signedInSchema, verifyCodeSchema } from '@billetwise/core';
import { createZodDto } from 'nestjs-zod';

export class SendCodeDto extends createZodDto(sendCodeSchema) {}
export class CodeSentDto extends createZodDto(codeSentSchema) {}
export class VerifyCodeDto extends createZodDto(verifyCodeSchema) {}
export class SignedInDto extends createZodDto(signedInSchema) {}
