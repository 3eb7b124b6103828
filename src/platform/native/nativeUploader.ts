import type { Uploader } from '@/platform/device';

export const nativeUploader: Uploader = {
  createFormData({ uri, fileName, mimeType }) {
    const formData = new FormData();
    // React Native's FormData streams a `{uri}` part from disk; the DOM typings only know Blob.
    formData.append('file', { uri, name: fileName, type: mimeType } as unknown as Blob);
    return Promise.resolve(formData);
  },
};
