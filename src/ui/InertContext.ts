import { createContext } from 'react';

/**
 * True for content that is mounted but covered. `pointerEvents` stops touches only, so each
 * control also reads this to refuse the focus of a hardware keyboard.
 */
export const InertContext = createContext(false);
