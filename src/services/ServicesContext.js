import { createContext, useContext } from 'react';

/** The device services that the entry point hands to `App`; `native/` defines each interface. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
