import type { SecureStorage } from '@waxwing/client';

/** The items of `localStorage` whose keys start with `prefix`. Nothing is encrypted. */
export function createLocalStorage(prefix: string): SecureStorage {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    listKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

/** Returns an object that is saved under `key` on every assignment, and so survives a reload. */
export function createPersistentObject<Values extends object>(
  key: string,
  defaults: Values,
): Values {
  const savedValues = JSON.parse(localStorage.getItem(key) ?? '{}') as Partial<Values>;
  return new Proxy(
    { ...defaults, ...savedValues },
    {
      set(values, name, value) {
        Reflect.set(values, name, value);
        localStorage.setItem(key, JSON.stringify(values));
        return true;
      },
    },
  );
}
