import type { FileToSave, PickedFile } from './files';

const DOWNLOAD_STARTS_WITHIN = 60_000;

export async function saveFile({ name, mimeType, text }: FileToSave): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN);
}

export async function pickFile(accept: readonly string[]): Promise<PickedFile | undefined> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: accept.join(), hidden: true });
  // Safari reports no change on an input that is outside the page.
  document.body.append(input);
  await new Promise((closed) => {
    input.onchange = closed;
    input.oncancel = closed;
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  if (!file) return undefined;
  const bytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
  return { name: file.name, size: file.size, bytes };
}
