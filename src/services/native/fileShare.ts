import { saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { FileShareService } from '../FileShareService';
import { isPickerCancellation } from './documentPickerErrors';
import { toFileUri } from './fileUri';

export const fileShare: FileShareService = {
  async shareFile(path) {
    const { success } = await Share.open({
      url: toFileUri(path),
      failOnCancel: false,
    });
    return success ? 'completed' : 'cancelled';
  },

  async saveFile(path) {
    try {
      // Without `copy` the picker moves the file.
      await saveDocuments({ sourceUris: [toFileUri(path)], copy: true });
      return 'completed';
    } catch (error) {
      if (isPickerCancellation(error)) {
        return 'cancelled';
      }
      throw error;
    }
  },
};
