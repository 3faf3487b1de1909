import { createContext } from 'react';

/** The current toast, or null. */
export const ToastContext = createContext(null);

/** The setter is a separate context, so callers of `useToast` do not re-render for each toast. */
export const SetToastContext = createContext(null);
