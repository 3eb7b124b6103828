import { useMemo } from 'react';

import { usePreferences } from '@/lib/preferences/usePreferences';

import { createFormatter, type Formatter } from './createFormatter';

export function useFormatter(): Formatter {
  const { language, units } = usePreferences();

  return useMemo(() => createFormatter(language, units), [language, units]);
}
