import type { Unsubscribe } from '@/src/types/services';

/** State that lives outside React and Redux, in the form that `useSyncExternalStore` takes. */
export type Observable<Value> = {
  getValue: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
};

function isShallowEqual<Value extends object>(first: Value | null, second: Value | null): boolean {
  if (first === null || second === null) return first === second;
  return (Object.keys(first) as (keyof Value)[]).every((key) => first[key] === second[key]);
}

/** `setValue` ignores a value whose properties are all unchanged. */
export function createObservable<Value extends object | null>(
  initialValue: Value,
): Observable<Value> & { setValue: (value: Value) => void } {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (isShallowEqual(currentValue, value)) return;
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
