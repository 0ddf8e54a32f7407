import { codeSentSchema, signedInSchema, type CodeSent, type SignedIn } from '@billetwise/core';
import { API_URL } from '@/lib/api-address';
import { createApi, type ApiResult } from './client';

const api = createApi({ baseUrl: API_URL });

export function sendCode(phone: string): Promise<ApiResult<CodeSent>> {
  return api.request({ method: 'POST', path: '/auth/otp/send', body: { phone }, schema: codeSentSchema });
}

export function verifyCode(phone: string, code: string): Promise<ApiResult<SignedIn>> {
  return api.request({ method: 'POST', path: '/auth/otp/verify', body: { phone, code }, schema: signedInSchema });
}
