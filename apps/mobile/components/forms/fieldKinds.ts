import { TEXT_LIMITS } from '@horse-marketplace/domain/limits';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;
const PASSWORD = { ...VERBATIM, icon: 'lock-closed-outline', secureTextEntry: true } as const;

export const EMAIL_FIELD = { ...VERBATIM, icon: 'mail-outline', inputMode: 'email', autoComplete: 'email' } as const;

export const CURRENT_PASSWORD_FIELD = { ...PASSWORD, autoComplete: 'current-password' } as const;

export const NEW_PASSWORD_FIELD = {
  ...PASSWORD,
  autoComplete: 'new-password',
  hint: `At least ${TEXT_LIMITS.password.min} characters`,
} as const;
