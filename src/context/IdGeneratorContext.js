import { createContext, useContext } from 'react';

export const IdGeneratorContext = createContext(null);

export function useIdGenerator() {
  return useContext(IdGeneratorContext);
}
