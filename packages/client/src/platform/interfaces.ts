import type { CryptoPrimitives } from '@waxwing/protocol';

export type Unsubscribe = () => void;

export type SqlValue = string | number | Uint8Array | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. The client runs one statement at a time and manages transactions. */
export interface SqlConnection {
  /** Runs one statement with positional parameters. BLOB columns come back as `Uint8Array`. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

/** Encrypted SQLite files with FTS5. */
export interface DatabaseFiles {
  /** Opens the database `name` with a raw 32-byte key, and creates it if it does not exist. */
  openDatabase(name: string, key: Uint8Array): Promise<SqlConnection>;
  /** Deletes a closed database with its journal files. Succeeds if it does not exist. */
  deleteDatabase(name: string): Promise<void>;
}

export interface KeyValueStorage {
  /** Resolves to null only if `key` is absent. Any failure to read rejects. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The Keystore or Keychain. */
export interface SecureStorage extends KeyValueStorage {
  listKeys(): Promise<string[]>;
}

export interface HttpRequest {
  readonly method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  readonly url: string;
  readonly headers: Readonly<Record<string, string>>;
  /** Sent byte for byte, because the signature covers it. Empty for no body. */
  readonly body: string;
}

export interface HttpResponse {
  readonly status: number;
  /** The value of the `Retry-After` header. */
  readonly retryAfter: string | null;
  readonly body: string;
}

export interface HttpTransport {
  /** Resolves for every status code. Rejects if no complete response arrives. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
}

export interface SocketHandlers {
  onOpen(): void;
  onText(text: string): void;
  /** Also called when the socket fails to open. */
  onClose(): void;
}

export interface Socket {
  sendText(text: string): void;
  close(): void;
}

export interface SocketTransport {
  /** Calls no handler before it returns. */
  openSocket(url: string, handlers: SocketHandlers): Socket;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
  /** Calls `callback` once after `delayMs`, and returns a function that cancels the call. */
  setTimer(callback: () => void, delayMs: number): Unsubscribe;
}

/** Everything that the client takes from its environment. */
export interface ClientPlatform {
  readonly crypto: CryptoPrimitives;
  readonly secureStorage: SecureStorage;
  /** Unencrypted storage for values that are not secret. */
  readonly settingsStorage: KeyValueStorage;
  readonly databaseFiles: DatabaseFiles;
  readonly http: HttpTransport;
  readonly sockets: SocketTransport;
  readonly clock: Clock;
  /** Whether loopback hosts, which are reached over plain HTTP, are allowed. False in releases. */
  readonly allowsLoopbackHosts: boolean;
  /** Receives unexpected errors of background work, which has no caller to reject to. */
  reportError(error: unknown): void;
}
