import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files, IncomingFile } from './types';

/** Where the system puts the copies that it makes for this app. A file anywhere else is the rider's own. */
const OUR_COPY = /^file:.*\/(DocumentPicker|[^/]*Inbox)\/[^/]+$/;

const outgoing = (): Directory => new Directory(Paths.cache, 'outgoing');

function remove(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

function incoming(uri: string, name: string | null): IncomingFile {
  const file = new File(uri);
  return {
    name,
    size: file.size,
    read: () => file.bytes(),
    async readPart(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    release() {
      if (OUR_COPY.test(uri)) remove(file);
    },
  };
}

export const files: Files = {
  async pick({ multiple }) {
    // File apps label GPX and FIT in many ways, and any narrower filter greys out good files.
    const { assets } = await getDocumentAsync({ type: '*/*', multiple });
    return (assets ?? []).map(({ uri, name }) => incoming(uri, name));
  },

  // The last part of a content:// address is an id, not a name.
  open: (uri) => incoming(uri, uri.startsWith('file:') ? new File(uri).name : null),

  create(name, mimeType) {
    // Android's share sheet returns before the other app has read the file, so a file is kept until the next one.
    remove(outgoing());
    const file = new File(outgoing(), name);
    file.create({ intermediates: true });
    return {
      append: (text) => file.write(text, { append: true }),
      share: () => shareAsync(file.uri, { mimeType }),
      abandon: () => remove(file),
    };
  },

  clearTemporary() {
    [outgoing(), new Directory(Paths.cache, 'DocumentPicker')].forEach(remove);
    // iOS lets an app empty its inbox, but not remove it.
    const inbox = new Directory(Paths.document, 'Inbox');
    if (inbox.exists) inbox.list().forEach(remove);
  },
};
