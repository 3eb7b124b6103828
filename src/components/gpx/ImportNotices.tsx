import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/lib/format/useFormatter';
import type { GpxImport } from '@/lib/gpx/readGpxFile';

/** Says how the imported track differs from the file. */
export function ImportNotices({ gpx }: { gpx: GpxImport }) {
  const { t } = useTranslation('gpx');
  const { formatNumber } = useFormatter();
  const messages = [
    gpx.omittedTrackCount > 0 && t('omittedTracks', { count: gpx.omittedTrackCount }),
    gpx.invalidPointCount > 0 && t('invalidPoints', { count: gpx.invalidPointCount }),
    gpx.isSimplified && t('simplified', { pointCount: formatNumber(gpx.points.length) }),
  ].filter((message) => message !== false);

  return messages.map((message) => (
    <Banner key={message} icon="information-circle-outline" message={message} />
  ));
}
