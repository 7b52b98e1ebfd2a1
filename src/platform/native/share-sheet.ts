import { CachesDirectoryPath, copyFile, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { Share } from 'react-native';
import FileShare from 'react-native-share';

import { createId } from '@/domain/common/id';
import type { SharedFile, ShareSheet } from '@/platform/share-sheet';

import { waitForTimeout } from './wait-for-timeout';

/** A file name can contain a term name, which is user text. */
const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%]/g;

const DOUBLE_TAP_TIMEOUT_MS = 400;

export function createShareSheet(): ShareSheet {
  const sharedDirectory = `${CachesDirectoryPath}/shared`;
  // The receiving app reads a file after the sheet has closed, so shared files stay until the next launch.
  // `unlink` rejects when the directory does not exist.
  const cleanup = unlink(sharedDirectory).catch(() => {});

  async function openFileShare(file: SharedFile, writeContent: (path: string) => Promise<void>): Promise<void> {
    await cleanup;
    const fileName = file.fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '_');
    // One directory for each share keeps the file name without overwriting a file that is still being read.
    const outputDirectory = `${sharedDirectory}/${createId()}`;
    await mkdir(outputDirectory);
    await writeContent(`${outputDirectory}/${fileName}`);
    // React Native's Share sends only text on Android.
    const url = encodeURI(`file://${outputDirectory}/${fileName}`);
    await FileShare.open({ url, type: file.mimeType, failOnCancel: false });
  }

  return {
    async shareText(text) {
      // Android resolves before its chooser covers the screen, which would let a double tap open two.
      await Promise.all([Share.share({ message: text }), waitForTimeout(DOUBLE_TAP_TIMEOUT_MS)]);
    },
    shareFile: (file) => openFileShare(file, (path) => copyFile(file.uri, path)),
    shareTextFile: (file) => openFileShare(file, (path) => writeFile(path, file.text, 'utf8')),
  };
}
