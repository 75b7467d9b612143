import { createContext } from 'react';

/** `{ pressTargets, isVisible }` of the enclosing MapView. */
export default createContext(null);
