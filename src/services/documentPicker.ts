import { getDocumentAsync } from 'expo-document-picker';

/** A temporary copy of a file that the user chose. */
export type PickedFile = { uri: string; fileName: string; mimeType: string };

export type DocumentPicker = {
  /** Resolves to an empty list when the user cancels. */
  pickDocuments(options: { multiple: boolean }): Promise<PickedFile[]>;
};

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocuments({ multiple }) {
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      fileName: name,
      mimeType: mimeType ?? 'application/octet-stream',
    }));
  },
};
