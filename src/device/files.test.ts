import { getDocumentAsync } from 'expo-document-picker';
import { deleted } from 'expo-file-system';
import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const deleted = [];
  class File {
    exists = true;
    size = 3;
    constructor(uri) {
      Object.assign(this, { uri, name: decodeURIComponent(uri.split('/').pop()), delete: () => deleted.push(uri) });
    }
  }
  return { File, deleted };
});

test('the chooser offers every file, and a file keeps the name that the rider saw', async () => {
  getDocumentAsync.mockResolvedValueOnce({
    assets: [{ uri: 'file:///cache/DocumentPicker/9f2c.bin', name: 'Lakes.fit' }],
  });
  expect(await files.pick({ multiple: true })).toMatchObject([{ name: 'Lakes.fit', size: 3 }]);
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', multiple: true });
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await files.pick({ multiple: true })).toEqual([]);
});

test('only the app’s own copies are deleted after reading, never the rider’s file', () => {
  const copies = ['file:///data/cache/DocumentPicker/9f2c.gpx', 'file:///var/app/Documents/Inbox/My%20ride.gpx'];
  const originals = ['content://downloads/document/Inbox/42', 'file:///storage/Download/Lakes.gpx'];
  const opened = [...copies, ...originals].map(files.open);
  opened.forEach((file) => file.release());
  expect(deleted).toEqual(copies);
  expect(opened.map(({ name }) => name)).toEqual(['9f2c.gpx', 'My ride.gpx', null, 'Lakes.gpx']);
});
