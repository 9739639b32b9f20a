import { getDocumentAsync } from 'expo-document-picker';
import { Failure } from '@/lib/failure';
import type { Files, IncomingFile } from './types';

const bytesOf = async (blob: Blob): Promise<Uint8Array<ArrayBuffer>> => new Uint8Array(await blob.arrayBuffer());

const incoming = (file: File): IncomingFile => ({
  name: file.name,
  size: file.size,
  read: () => bytesOf(file),
  readPart: (offset, length) => bytesOf(file.slice(offset, offset + length)),
  release() {},
});

/** Long enough for the browser to have begun the download. */
const DOWNLOAD_GRACE_MS = 60_000;

export const files: Files = {
  async pick({ multiple }) {
    const { assets } = await getDocumentAsync({ type: '*/*', multiple, base64: false });
    return (assets ?? []).flatMap(({ file, uri }) => (URL.revokeObjectURL(uri), file ? [incoming(file)] : []));
  },

  open() {
    throw new Failure('fileUnavailable');
  },

  create(name, type) {
    const parts: Blob[] = [];
    return {
      append: (text) => void parts.push(new Blob([text])),
      async share() {
        const href = URL.createObjectURL(new Blob(parts, { type }));
        Object.assign(document.createElement('a'), { href, download: name }).click();
        setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
      },
      abandon() {},
    };
  },

  clearTemporary() {},
};
