import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useToast } from '@/components/ui/useToast';
import { useServices } from '@/lib/services/context';

export function OperatorContact() {
  const { t } = useTranslation('privacy');
  const toast = useToast();
  const { operatorName, operatorEmail } = useServices().config;

  function composeEmail(email: string) {
    openURL(`mailto:${email}`).catch(() => toast.showInfo(t('rights.noMailApp', { email })));
  }

  if (operatorName === null && operatorEmail === null) return null;
  return (
    <ListGroup>
      {operatorName !== null && (
        <ListRow icon="business-outline" label={operatorName} description={t('rights.operator')} />
      )}
      {operatorEmail !== null && (
        <ListRow
          icon="mail-outline"
          label={operatorEmail}
          description={t('rights.contact')}
          onPress={() => composeEmail(operatorEmail)}
        />
      )}
    </ListGroup>
  );
}
