import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import type { OfflineArea } from '@/lib/offline/offlineArea';

import { AreaCard } from './AreaCard';

/** Unfinished areas in download order, then ready ones, newest first. */
export function AreaSections({ areas }: { areas: readonly OfflineArea[] }) {
  const { t } = useTranslation('offline');
  const unfinishedAreas = areas.filter((area) => area.state !== 'ready');
  const readyAreas = areas.filter((area) => area.state === 'ready').reverse();

  return (
    <>
      <AreaSection title={t('sections.unfinished')} areas={unfinishedAreas} />
      <AreaSection title={t('sections.ready')} areas={readyAreas} />
    </>
  );
}

function AreaSection({ title, areas }: { title: string; areas: OfflineArea[] }) {
  if (areas.length === 0) return null;
  return (
    <Section title={title}>
      {areas.map((area) => (
        <AreaCard key={area.id} area={area} />
      ))}
    </Section>
  );
}
