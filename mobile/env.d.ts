/** Build-time settings from `mobile/.env` or the environment. See `.env.example`. */
declare module '@env' {
  export const FROSTCALL_API_URL: string | undefined;
  export const GOOGLE_MAPS_API_KEY: string | undefined;
}
