import { createContext, type ReactNode } from 'react';

/** Drawn again inside each open `ModalFrame`, since a native modal covers all other views. */
export const ModalOverlayContext = createContext<ReactNode>(null);
