import { createContext, runInContext } from 'node:vm';

interface Worklet {
  __closure: Record<string, unknown>;
  __initData: { code: string };
}

const context = createContext({});

function isWorklet(value: unknown): value is Worklet {
  return typeof value === 'function' && '__initData' in value;
}

/**
 * Rebuilds a worklet from its serialised code and closure, as a phone's UI runtime does. Jest and
 * the preview call the original function, which hides a captured function that is no worklet and a
 * variable that was not captured. `hostObjects` are passed by reference.
 */
export function copyToUiRuntime<Value>(value: Value, hostObjects: unknown[] = []): Value {
  const copies = new Map<unknown, unknown>(hostObjects.map((object) => [object, object]));

  function copyValue(source: unknown, name: string): unknown {
    if (!copies.has(source)) copies.set(source, createCopy(source, name));
    return copies.get(source);
  }

  function createCopy(source: unknown, name: string): unknown {
    if (isWorklet(source)) {
      const code = runInContext(`(${source.__initData.code})`, context);
      return code.bind({ __closure: copyValue(source.__closure, name) });
    }
    if (typeof source === 'function' || source === undefined) {
      throw new Error(
        `A worklet captures ${name}, which is ${source ? 'no worklet' : 'undefined'}.`,
      );
    }
    if (typeof source !== 'object' || source === null || Array.isArray(source)) return source;
    return Object.fromEntries(
      Object.entries(source).map(([key, entry]) => [key, copyValue(entry, key)]),
    );
  }

  return copyValue(value, 'value') as Value;
}
