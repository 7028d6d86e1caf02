/** Files under a directory per business. `path` is built by the server, never taken from a request. */
export interface FileStorage {
  /** Returns null if the file does not exist. */
  read(businessId: string, path: string): Promise<Buffer | null>;
  /** Resolves once the whole file is durable. */
  write(businessId: string, path: string, content: Buffer): Promise<void>;
  /** Returns the sorted paths of all the business's files, in the form that `read` accepts. */
  list(businessId: string): Promise<string[]>;
  /** Removes one file. Idempotent. */
  delete(businessId: string, path: string): Promise<void>;
  /** Removes all the business's files. Idempotent. */
  deleteBusiness(businessId: string): Promise<void>;
}
