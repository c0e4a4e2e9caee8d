import { useContext, type Context } from 'react';

export function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${contextName} has no value at this position in the tree`);
  return value;
}
