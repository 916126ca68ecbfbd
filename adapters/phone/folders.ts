import { exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';

export const makeFolder = (path: string) => mkdir(path, { NSURLIsExcludedFromBackupKey: true });

export async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
