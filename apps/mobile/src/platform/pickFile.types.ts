/** Its size is known before it is read, so that a huge file can be refused. */
export interface PickedFile {
  bytes: number;
  text(): Promise<string>;
}
