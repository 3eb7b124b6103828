import { getDocumentAsync } from 'expo-document-picker';
import { useRouter } from 'expo-router';

import { useAction } from '@/components/ui/useAction';
import { buildImportPath } from '@/lib/gpx/importPath';

/** Returns a function that opens the system's file picker, then the import screen. */
export function usePickGpxFile(navigationMethod: 'navigate' | 'replace' = 'navigate'): () => void {
  const router = useRouter();

  return useAction(async () => {
    // iOS drops MIME types that it does not know, and apps disagree on the one for GPX.
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    const file = assets?.[0];
    if (!file) return;
    router[navigationMethod](buildImportPath({ uri: file.uri, fileName: file.name }));
  }).run;
}
