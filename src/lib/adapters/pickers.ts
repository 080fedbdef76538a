import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { PHOTO_QUALITY } from '../../constants/userScores';
import type { PickedFile } from '../userScores/upload';
import { pathOf } from './uploadStorage';

/** Before Android 10 the library also demands the permission to write to shared storage, which the app does without. */
export const hasCamera = () => Platform.OS !== 'android' || Platform.Version >= 29;

/** The size is read from the copy: Android's pickers give none, or that of a photo before it was converted. */
export async function copiedFile(uri: string, name: string, type = ''): Promise<PickedFile> {
  return { uri, name, type, bytes: Number((await BlobUtil.fs.stat(pathOf(uri))).size) };
}

const photosOf = ({ assets }: ImagePickerResult) =>
  Promise.all(
    (assets ?? []).map(({ uri, fileName }) => {
      const extension = uri.slice(uri.lastIndexOf('.'));
      const name = (fileName ?? 'Photo').replace(/\.\w+$/, '') + extension;
      return copiedFile(uri, name, extension === '.png' ? 'image/png' : 'image/jpeg');
    }),
  );

/** Any type may be chosen, as neither system knows MusicXML's. iOS's picker gives a copy anyway. */
export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: Platform.OS === 'android' });
  return Promise.all((assets ?? []).map(({ uri, name, mimeType }) => copiedFile(uri, name, mimeType)));
}

/** In the order in which they were tapped. The system's picker needs no permission. */
export const pickPhotos = (): Promise<PickedFile[]> =>
  launchImageLibraryAsync({
    allowsMultipleSelection: true,
    orderedSelection: true,
    quality: PHOTO_QUALITY,
    // Otherwise iOS hands over HEIC, which the server cannot read.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  }).then(photosOf);

export async function takePhoto(): Promise<PickedFile[] | 'denied'> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  return photosOf(await launchCameraAsync({ quality: PHOTO_QUALITY }));
}
