import {createContext, useContext} from 'react';

/** The platform adapters passed to `<App services>`. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
