import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const EMAIL_MESSAGE = 'Enter your email address, like you@example.com';
const emailSchema = z.string(EMAIL_MESSAGE).trim().toLowerCase().max(254, EMAIL_MESSAGE).pipe(z.email(EMAIL_MESSAGE));

export const requestCodeSchema = z.object({ email: emailSchema });

export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: z
    .string('Enter the 6-digit code')
    .trim()
    .regex(/^\d{6}$/, 'Enter the 6-digit code'),
});

export const refreshTokenSchema = z.object({ refreshToken: z.string().min(1).max(200) });
