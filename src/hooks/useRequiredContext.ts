import { type Context, useContext } from 'react';

export function useRequiredContext<T>(context: Context<T | null>, contextName: string): T {
  const value = useContext(context);
  if (value === null) throw new Error(`Missing context provider: contextName=${contextName}`);
  return value;
}
