import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';

/** A photo or video on this device. */
export interface LocalFile {
  uri: string;
  name: string;
  kind: 'image' | 'video';
  mimeType: string;
  /** In bytes; 0 when the picker does not say. */
  size: number;
  /** The browser's own handle. */
  blob?: Blob;
}

function toLocalFile(asset: ImagePickerAsset): LocalFile {
  const kind = asset.type === 'video' ? 'video' : 'image';
  return {
    uri: asset.uri,
    name: asset.fileName ?? asset.uri.split('/').at(-1) ?? kind,
    kind,
    mimeType: asset.mimeType ?? 'application/octet-stream',
    size: asset.fileSize ?? 0,
    blob: asset.file,
  };
}

/** Opens the system's picker, which needs no permission. Empty when the person backs out. */
export async function pickMedia({ videos = false, limit = 1 } = {}): Promise<LocalFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: videos ? ['images', 'videos'] : ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    // iOS would otherwise hand over HEIC, which browsers cannot show.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map(toLocalFile);
}
