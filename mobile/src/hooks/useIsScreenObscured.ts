import { createContext, useContext } from 'react';

/** True for the screens that stay mounted behind the lock screen. */
export const ScreenObscuredContext = createContext(false);

export function useIsScreenObscured(): boolean {
  return useContext(ScreenObscuredContext);
}
