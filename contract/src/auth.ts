import { z } from 'zod';
import { accountSchema } from './account';
import { emailSchema, nameSchema } from './fields';
import { LIMITS } from './limits';
import { roleSchema } from './memberships';
import type { RouteTable } from './route';

export const INVITE_LIFETIME_DAYS = 14;
export const PASSWORD_RESET_LIFETIME_MINUTES = 60;

const tokenSchema = z.string().min(1).max(200);

export const sessionTokensSchema = z.object({
  sessionToken: tokenSchema,
  refreshToken: tokenSchema,
});
export type SessionTokens = z.infer<typeof sessionTokensSchema>;

const loginResultSchema = accountSchema.extend(sessionTokensSchema.shape);
export type LoginResult = z.infer<typeof loginResultSchema>;

const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(LIMITS.passwordMaxLength),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const emailFormSchema = credentialsSchema.pick({ email: true });
export const passwordFormSchema = credentialsSchema.pick({ password: true });

export const newPasswordSchema = z
  .string()
  .min(LIMITS.passwordMinLength)
  .max(LIMITS.passwordMaxLength);

const inviteSchema = z.object({
  email: z.string(),
  role: roleSchema,
  organizationName: z.string(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const inviteAcceptanceSchema = z.object({
  token: tokenSchema,
  displayName: nameSchema,
  password: newPasswordSchema,
});
export type InviteAcceptance = z.infer<typeof inviteAcceptanceSchema>;

export const passwordResetSchema = z.object({ token: tokenSchema, password: newPasswordSchema });
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const authErrorStatuses = {
  invalid_credentials: 401,
  not_set_up: 403,
  invite_invalid: 404,
  invite_expired: 410,
  invite_used: 410,
  other_membership_active: 409,
  reset_link_invalid: 410,
} as const;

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
    access: 'public',
    summary: 'Revoke the session of a refresh token',
    body: z.object({ refreshToken: tokenSchema }),
  },
  verifyPassword: {
    method: 'POST',
    path: '/auth/verify-password',
    access: 'member',
    summary: "Check the caller's password, for the lock screen",
    body: passwordFormSchema,
  },
  getInvite: {
    method: 'GET',
    path: '/auth/invites/:token',
    access: 'public',
    summary: 'Get the invite of a link that can still be accepted',
    params: z.object({ token: z.string() }),
    response: inviteSchema,
  },
  acceptInvite: {
    method: 'POST',
    path: '/auth/accept-invite',
    access: 'public',
    summary: 'Activate an invited membership and start a session',
    body: inviteAcceptanceSchema,
    response: loginResultSchema,
  },
  requestPasswordReset: {
    method: 'POST',
    path: '/auth/forgot-password',
    access: 'public',
    summary: 'Email a password reset link, if the address belongs to a member',
    body: emailFormSchema,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset-password',
    access: 'public',
    summary: 'Set a new password, revoke every session of the user and start a new one',
    body: passwordResetSchema,
    response: loginResultSchema,
  },
} satisfies RouteTable;
