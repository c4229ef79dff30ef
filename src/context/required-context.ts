import { createContext, use } from 'react';

/** Returns a context and a hook that reads it and throws outside its provider. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | undefined>(undefined);

  function useRequiredContext(): Value {
    const value = use(Context);
    if (value === undefined) throw new Error(`The ${name} context has no provider above this component`);
    return value;
  }

  return [Context, useRequiredContext] as const;
}
