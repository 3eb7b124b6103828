import type { IconName } from '@/components/ui/Icon';
import type { Visibility } from '@/lib/routes/types';

export const VISIBILITY_ICONS: Record<Visibility, IconName> = {
  private: 'lock-closed-outline',
  link: 'link-outline',
  public: 'earth-outline',
};
