import { createContext, use, type Context } from 'react';

/** Returns a context without a default value, and the hook that reads it. */
export function createRequiredContext<Value>(
  contextName: string,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useRequiredContext(): Value {
    const value = use(context);
    if (value === null) {
      throw new Error(`Context has no provider: contextName=${contextName}`);
    }
    return value;
  }
  return [context, useRequiredContext];
}
