import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** Returns the object that `createRuntime` built for this app instance. */
export const useRuntime = () => useContext(RuntimeContext);
