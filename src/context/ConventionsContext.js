import { createContext, useContext } from 'react';
import { DEFAULT_CONVENTIONS } from '../localization/languages';

export const ConventionsContext = createContext(DEFAULT_CONVENTIONS);

/** Returns the writing conventions of the app's language, such as its `direction`. */
export function useConventions() {
  return useContext(ConventionsContext);
}
