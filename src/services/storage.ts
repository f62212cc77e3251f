export interface KeyValueStorage {
  keys(): Promise<readonly string[]>;
  /** In the order of `keys`, with null for a missing value. */
  read(keys: readonly string[]): Promise<readonly (string | null)[]>;
  write(key: string, value: string): Promise<void>;
}

/** A rejection means "try later", as on a locked phone. Only null means that there is no secret. */
export interface SecretStore {
  read(name: string): Promise<string | null>;
  write(name: string, secret: string): Promise<void>;
  remove(name: string): Promise<void>;
}
