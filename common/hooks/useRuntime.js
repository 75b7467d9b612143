import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** The runtime that the entry point built: see shell/createRuntime.js. */
export default function useRuntime() {
  return useContext(RuntimeContext);
}
