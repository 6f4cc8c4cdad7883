/**
 * Photos that wait for their upload. They outlast a relaunch, which the picker's own files may not. A photo's id
 * starts with its user's.
 */
export interface PhotoFiles {
  keep(id: string, pickedUri: string): Promise<void>;
  /** An address that an image can show, or undefined when the file is gone. */
  uriOf(id: string): Promise<string | undefined>;
  /** The file as a part of a multipart form, or undefined when it is gone. */
  formPartOf(id: string): Promise<Blob | undefined>;
  remove(id: string): Promise<void>;
  removeAllOf(userId: string): Promise<void>;
}
