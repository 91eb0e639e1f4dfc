import { fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { READ_CHUNK_BYTES } from '@/data/files/file-types';
import { printHtml } from '@/data/files/user-files';

import { buildComic, buildExport } from '../support/library-builder';
import { encodeImage, writeCachedImage } from './fakes/image-files';
import { launchApp, listFileUris, openRoute, pressControl } from './support/app-driver';

/** iOS hands the app a temporary copy; Android hands it the user's own document. */
const PICKED_FILE_URI = Platform.select({
  ios: 'file:///mock/tmp/app.spinetick-Inbox/library.json',
  default: 'content://com.android.providers.downloads.documents/document/42',
});

async function exportLibrary(): Promise<File> {
  await openRoute('/settings');
  await pressControl('Export');
  const [uri] = jest.mocked(shareAsync).mock.calls[0];
  return new File(uri);
}

async function importLibrary(content: string): Promise<void> {
  const pickedFile = new File(PICKED_FILE_URI);
  pickedFile.create({ intermediates: true, overwrite: true });
  pickedFile.write(content);
  jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValueOnce({ result: pickedFile, canceled: false } as never);

  await openRoute('/settings');
  await pressControl('Import');
  await pressControl('Replace');
}

async function deleteAllData(): Promise<void> {
  await openRoute('/settings');
  await pressControl('Delete all data');
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
  await pressControl('Delete');
}

function readStoredPhotos(): string[] {
  return listFileUris(Paths.document)
    .filter((uri) => uri.includes('/photos/'))
    .map((uri) => new File(uri).base64Sync());
}

describe('export', () => {
  test('hands a JSON file to the share sheet', async () => {
    await launchApp({ comics: [buildComic()] });

    await exportLibrary();

    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^file:.+\/spinetick-library-[\d-]+\.json$/),
      { mimeType: 'application/json' },
    );
  });

  test('writes a file that restores the library on another device', async () => {
    const comic = buildComic({ series: 'Señorita Centella' });
    await launchApp({ comics: [comic] });
    const expectedPhotos = readStoredPhotos();
    const content = (await exportLibrary()).textSync();
    screen.unmount();
    await launchApp();

    await importLibrary(content);
    await openRoute(`/comic/${comic.id}`);

    expect(screen.getByRole('heading', { name: 'Señorita Centella #12' })).toBeOnTheScreen();
    expect(readStoredPhotos()).toEqual(expectedPhotos);
  });
});

describe('import', () => {
  const content = JSON.stringify(buildExport({ comics: [buildComic()] }));

  test('reads a photo that spans several chunks', async () => {
    const comic = buildComic();
    const padding = Buffer.alloc(READ_CHUNK_BYTES, ' ');
    const photo = Buffer.concat([encodeImage({ width: 2, height: 3 }), padding]).toString('base64');
    await launchApp();

    await importLibrary(
      JSON.stringify(buildExport({ comics: [comic], photos: { [comic.id]: photo } })),
    );

    expect(readStoredPhotos()).toEqual([photo]);
  });

  test('leaves no file in the cache directory', async () => {
    await launchApp();

    await importLibrary(content);

    expect(listFileUris(Paths.cache)).toEqual([]);
  });

  test('deletes the picked file only where it is a temporary copy', async () => {
    await launchApp();

    await importLibrary(content);

    expect(new File(PICKED_FILE_URI).exists).toBe(Platform.OS === 'android');
  });
});

describe('Delete all data', () => {
  test('empties the document directory', async () => {
    await launchApp({ comics: [buildComic()] });

    await deleteAllData();

    expect(listFileUris(Paths.document)).toEqual([]);
  });

  test('deletes exports and the photos that Expo modules cached', async () => {
    await launchApp({ comics: [buildComic()] });
    await exportLibrary();
    for (const directoryName of ['Camera', 'ImagePicker', 'ImageManipulator', '']) {
      writeCachedImage(directoryName, { width: 2, height: 3 });
    }

    await deleteAllData();

    expect(listFileUris(Paths.cache)).toEqual([]);
  });

  test('keeps the cached assets of the app', async () => {
    await launchApp();
    const fontFile = new File(Paths.cache, 'ExponentAsset-0123456789abcdef.ttf');
    fontFile.create();

    await deleteAllData();

    expect(fontFile.exists).toBe(true);
  });

  test.each(['clearDiskCache', 'clearMemoryCache'] as const)(
    'calls Image.%s',
    async (methodName) => {
      await launchApp();
      const clearCache = jest.spyOn(Image, methodName);

      await deleteAllData();

      expect(clearCache).toHaveBeenCalledTimes(1);
    },
  );
});

describe('printing', () => {
  test('hands the inventory to the print dialog', async () => {
    await launchApp({ comics: [buildComic()] });
    await openRoute('/settings');

    await pressControl('Printable inventory');

    expect(printAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: expect.stringContaining('Harbor Patrol') }),
    );
  });

  test('resolves when the user closes the print dialog', async () => {
    const error = Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' });
    jest.mocked(printAsync).mockRejectedValueOnce(error);

    await expect(printHtml('<p></p>')).resolves.toBeUndefined();
  });

  test('rejects when the print job fails', async () => {
    const error = Object.assign(new Error(), { code: 'ERR_PRINTING_JOB_FAILED' });
    jest.mocked(printAsync).mockRejectedValueOnce(error);

    await expect(printHtml('<p></p>')).rejects.toBe(error);
  });
});
