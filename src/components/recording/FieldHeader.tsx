import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MapControlRow } from '@/components/map/MapControlRow';
import { IconButton } from '@/components/ui/IconButton';

import { GpsStatusPill, type GpsStatusPillProps } from './GpsStatusPill';
import { SosSheet } from './SosSheet';

interface FieldHeaderProps extends GpsStatusPillProps {
  leadingButton?: ReactNode;
}

export function FieldHeader({ leadingButton, ...pillProps }: FieldHeaderProps) {
  const { t } = useTranslation('recording');
  const [isSosOpen, setIsSosOpen] = useState(false);

  return (
    <MapControlRow>
      {leadingButton}
      <GpsStatusPill {...pillProps} />
      <IconButton
        variant="map"
        label={t('sos.button')}
        text={t('sos.button')}
        onPress={() => setIsSosOpen(true)}
      />
      {isSosOpen && <SosSheet fix={pillProps.fix} onClose={() => setIsSosOpen(false)} />}
    </MapControlRow>
  );
}
