import { createContext, useContext } from 'react';

export const BottomInsetContext = createContext(0);

/** The height of the system's bottom bar if it overlaps the enclosing `Screen`'s body, or 0. */
export function useBottomInset(): number {
  return useContext(BottomInsetContext);
}
