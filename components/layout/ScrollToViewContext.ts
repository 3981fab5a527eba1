import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the enclosing `ScrollBody` to one of its descendants. */
export const ScrollToViewContext = createContext<((view: View) => void) | undefined>(undefined);
