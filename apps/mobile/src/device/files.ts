import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';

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
  /** Sends a PUT request. Resolves to the HTTP status, whatever it is, and rejects if there is no response. */
  upload(file: LocalFile, url: string, options: UploadOptions): Promise<number>;
  deleteTemporaryFile(file: LocalFile): void;
  clearCaches(): Promise<void>;
}

function convertImages({ assets }: ImagePicker.ImagePickerResult): LocalFile[] {
  return (assets ?? []).map(({ uri, fileName }) => {
    const file = new File(uri);
    return { uri, name: fileName ?? file.name, sizeBytes: file.size };
  });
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
      return convertImages(await ImagePicker.launchImageLibraryAsync(options));
    }
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return 'permission_denied';
    }
    const cameraType = isSelfie ? ImagePicker.CameraType.front : ImagePicker.CameraType.back;
    return convertImages(await ImagePicker.launchCameraAsync({ cameraType, quality: 0.8 }));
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

  deleteTemporaryFile({ uri }) {
    const file = new File(uri);
    if (file.exists) {
      file.delete();
    }
  },

  async clearCaches() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
