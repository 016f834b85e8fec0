import { HOUR_MS } from '@rental/domain/values';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const SHARE_DIRECTORY = 'Shared';
// The pickers put their copies in the other two.
const TEMPORARY_DIRECTORIES = [SHARE_DIRECTORY, 'DocumentPicker', 'ImagePicker'];
// On Android the sheet can close before the receiving app has read the file.
const SHARED_FILE_LIFETIME_MS = 60_000;
// expo-image-picker resolves while the picker is still closing, and iOS cannot close a sheet below it until then.
const PICKER_DISMISSAL_MS = Platform.OS === 'ios' ? 600 : 0;

export type FileSource = 'camera' | 'library' | 'files';

export interface LocalFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface PickOptions {
  maxCount: number;
  mimeTypes: string[];
  isSelfie?: boolean;
}

export interface UploadOptions {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface Files {
  /** Resolves to temporary copies of the chosen files, or to an empty list if the user cancels. */
  pick(source: FileSource, options: PickOptions): Promise<LocalFile[] | 'permission_denied'>;
  /** Android can end the app behind the camera or photo picker. Resolves, once, to what the user chose there. */
  recoverPickedFiles(): Promise<LocalFile[]>;
  /** Sends a PUT request. Resolves to the HTTP status, whatever it is, and rejects if there is no response. */
  upload(file: LocalFile, url: string, options: UploadOptions): Promise<number>;
  /** Downloads `url` to a temporary file called `name`, offers it in the system's share sheet, and deletes it. */
  shareDownload(url: string, file: { name: string; mime: string }): Promise<void>;
  deleteTemporaryFile(file: LocalFile): void;
  clearCaches(): Promise<void>;
}

function convertImages({ assets }: ImagePicker.ImagePickerResult): LocalFile[] {
  return (assets ?? []).map(({ uri, fileName }) => {
    const file = new File(uri);
    return { uri, name: fileName ?? file.name, sizeBytes: file.size };
  });
}

async function waitForImages(picker: Promise<ImagePicker.ImagePickerResult>): Promise<LocalFile[]> {
  const result = await picker;
  await new Promise<void>((resolve) => setTimeout(resolve, PICKER_DISMISSAL_MS));
  return convertImages(result);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** By default it spares recent files, one of which may be waiting for `recoverPickedFiles`. */
export function deleteTemporaryFiles(minAgeMs = HOUR_MS): void {
  const directories = TEMPORARY_DIRECTORIES.map((name) => new Directory(Paths.cache, name));
  for (const entry of directories.flatMap((directory) => (directory.exists ? directory.list() : []))) {
    if (entry instanceof Directory || Date.now() - (entry.lastModified ?? 0) >= minAgeMs) {
      entry.delete();
    }
  }
}

export const files: Files = {
  async pick(source, { maxCount, mimeTypes, isSelfie }) {
    if (source === 'files') {
      const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: maxCount > 1 });
      return (assets ?? []).map(({ uri, name }) => ({ uri, name, sizeBytes: new File(uri).size }));
    }
    if (source === 'library') {
      // The system photo picker needs no permission.
      const options = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount, orderedSelection: true };
      return waitForImages(ImagePicker.launchImageLibraryAsync(options));
    }
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return 'permission_denied';
    }
    const cameraType = isSelfie ? ImagePicker.CameraType.front : ImagePicker.CameraType.back;
    try {
      return await waitForImages(ImagePicker.launchCameraAsync({ cameraType, quality: 0.8 }));
    } catch (error) {
      // On Android 9 and older, the launch also asks for access to storage.
      if (error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS') {
        return 'permission_denied';
      }
      throw error;
    }
  },

  async recoverPickedFiles() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? convertImages(result) : [];
  },

  async upload(file, url, { signal, onProgress }) {
    const response = await new File(file.uri).upload(url, {
      httpMethod: 'PUT',
      // A background session waits for a network instead of failing.
      sessionType: 'foreground',
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    });
    return response.status;
  },

  async shareDownload(url, { name, mime }) {
    const directory = new Directory(Paths.cache, SHARE_DIRECTORY, randomUUID());
    directory.create({ intermediates: true });
    try {
      const file = await File.downloadFileAsync(url, new File(directory, name));
      // Given `image/jpeg`, iOS would share `name.jpg` as `name.jpg.jpeg`, from a copy outside `directory`.
      await shareAsync(file.uri, Platform.OS === 'android' ? { mimeType: mime } : {});
    } finally {
      setTimeout(() => deleteIfPresent(directory), SHARED_FILE_LIFETIME_MS);
    }
  },

  deleteTemporaryFile: ({ uri }) => deleteIfPresent(new File(uri)),

  async clearCaches() {
    deleteTemporaryFiles(0);
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
