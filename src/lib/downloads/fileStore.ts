/** The device's files. Paths are `folder/name` and relative, as an iOS app's own folder moves at each update. */
export interface FileStore {
  folders(): Promise<string[]>;
  exists(path: string): Promise<boolean>;
  write(path: string, content: Uint8Array | string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  /** An address that an image can show. */
  address(path: string): Promise<string>;
  /** These two succeed also if there is nothing to delete. */
  remove(folder: string): Promise<void>;
  removeFile(path: string): Promise<void>;
}
