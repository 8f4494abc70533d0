export const authStrings = {
  email: 'Work email',
  password: 'Password',
  signIn: 'Sign in',
} as const;

export const authErrors = {
  invalid_credentials: "That password isn't right. Try again or reset it.",
  not_set_up: "Your company isn't set up",
} as const;
