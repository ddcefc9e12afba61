import {createContext, useContext} from 'react';

/** `{apiUrl, webUrl, version}`, as passed to `<App config>`. */
export const ConfigContext = createContext(null);

export function useConfig() {
  return useContext(ConfigContext);
}
