import { z } from 'zod';
import { accountSchema } from './account';
import { emailSchema } from './fields';
import { LIMITS } from './limits';
import type { RouteTable } from './route';

export const INVITE_LIFETIME_DAYS = 14;
export const PASSWORD_RESET_LIFETIME_MINUTES = 60;

const tokenSchema = z.string().min(1).max(200);

export const sessionTokensSchema = z.object({
  sessionToken: tokenSchema,
  refreshToken: tokenSchema,
});
export type SessionTokens = z.infer<typeof sessionTokensSchema>;

export const loginResultSchema = accountSchema.extend(sessionTokensSchema.shape);
export type LoginResult = z.infer<typeof loginResultSchema>;

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(LIMITS.passwordMaxLength),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const authErrorStatuses = { invalid_credentials: 401, not_set_up: 403 } as const;

export const authRoutes = {
  logIn: {
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    summary: 'Start a session with an email address and a password',
    body: credentialsSchema,
    response: loginResultSchema,
  },
  refreshSession: {
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    summary: 'Exchange a refresh token for a new pair of tokens',
    body: z.object({ refreshToken: tokenSchema }),
    response: sessionTokensSchema,
  },
  logOut: {
    method: 'POST',
    path: '/auth/logout',
    access: 'member',
    summary: "Revoke the caller's session",
  },
} satisfies RouteTable;
