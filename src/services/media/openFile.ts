import { File } from 'expo-file-system';

export type OpenFile = ReturnType<File['open']>;

/** Lends `work` a handle for reading and writing pieces of a file. Each of its calls blocks. */
export async function withOpenFile<Result>(
  uri: string,
  work: (file: OpenFile) => Result | Promise<Result>,
): Promise<Result> {
  const file = new File(uri).open();
  try {
    return await work(file);
  } finally {
    file.close();
  }
}

/** Fewer bytes where the file ends sooner. */
export function readAt(file: OpenFile, offset: number, length: number): DataView {
  file.offset = offset;
  const bytes = file.readBytes(length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}
