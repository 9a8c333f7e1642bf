import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { authHeaders } from '@/api/session';
import { serverUrl } from './server';

export interface RemoteFile {
  url: string;
  name: string;
  mimeType: string;
}

/** Downloads the file and opens the system's share sheet. */
export async function shareFile({ url, name, mimeType }: RemoteFile): Promise<void> {
  const destination = new File(Paths.cache, name.replaceAll('/', '-'));
  const file = await File.downloadFileAsync(serverUrl(url), destination, {
    headers: authHeaders(),
    idempotent: true,
  });
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** A phone saves files through its share sheet. */
export const downloadFile = shareFile;

/** Says how the text left, so that a copy can be confirmed. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message });
  return 'shared';
}
