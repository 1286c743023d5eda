import { CachesDirectoryPath, copyFile, mkdir } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { formatFileUri, getAbsolutePath, removeIfPresent } from '../files/nativeFileStore';
import type { ShareSheet } from './ShareSheet';

export const nativeShareSheet: ShareSheet = {
  async shareFile({ path, mimeType, fileName }) {
    // The library's Android file provider serves only the cache directory, and both platforms
    // show the file's own name. The copy stays until the next share, for the receiving app to read.
    const shareDirectory = `${CachesDirectoryPath}/share`;
    const copyPath = `${shareDirectory}/${fileName}`;
    await removeIfPresent(shareDirectory);
    await mkdir(shareDirectory);
    await copyFile(getAbsolutePath(path), copyPath);
    await Share.open({ url: formatFileUri(copyPath), type: mimeType, failOnCancel: false });
  },
};
