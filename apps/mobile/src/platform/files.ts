import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileToSave {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  name: string;
  size: number;
  /** Check `size` first: this reads the whole file into memory. */
  bytes(): Promise<Uint8Array>;
}

/** Opens the share sheet on a phone, and downloads in a browser. */
export async function saveFile({ name, mimeType, text }: FileToSave): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[^\w.-]+/g, '-'));
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Resolves to undefined if the person backs out. `accept` holds media types and `.extensions`. */
export async function pickFile(accept: readonly string[]): Promise<PickedFile | undefined> {
  const type = accept.filter((kind) => kind.includes('/'));
  const asset = (await getDocumentAsync({ type, copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, bytes: () => file.bytes() };
}
