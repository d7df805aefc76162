import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../types';

/** The system can empty the cache directory, so drafts are kept in the document directory. */
function getDraftDirectory(): Directory {
  return new Directory(Paths.document, 'drafts');
}

export function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function getDraftFile(fileName: string): File {
  return new File(getDraftDirectory(), fileName);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const files: FileStorage = {
  getFileSize: async (uri) => new File(uri).size,
  createUploadFile: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),

  async saveDraftFile(fileName, sourceUri) {
    getDraftDirectory().create({ idempotent: true });
    await new File(sourceUri).copy(getDraftFile(fileName), { overwrite: true });
  },

  async getDraftFileUri(fileName) {
    const file = getDraftFile(fileName);
    return file.exists ? file.uri : null;
  },

  deleteDraftFile: async (fileName) => deleteIfPresent(getDraftFile(fileName)),

  async deleteAccountFiles() {
    deleteIfPresent(getDraftDirectory());
    deleteIfPresent(getExportDirectory());
  },
};
