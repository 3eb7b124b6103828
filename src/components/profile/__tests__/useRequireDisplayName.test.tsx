import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import type { Visibility } from '@/lib/routes/types';
import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { createTestContext } from '@test/support/createTestContext';
import { pressControl } from '@test/support/pressControl';
import { renderWithProviders } from '@test/support/renderWithProviders';

import { useRequireDisplayName } from '../useRequireDisplayName';

interface ShareOptions {
  displayName?: string | null;
  visibility?: Visibility;
  isOnline?: boolean;
}

/** Returns the mock that receives the result of `requireDisplayName`. */
async function startSharing({
  displayName = null,
  visibility = 'public',
  isOnline = true,
}: ShareOptions = {}) {
  const onResult = jest.fn();
  function ShareButton() {
    const { requireDisplayName, displayNameSheet } = useRequireDisplayName();
    return (
      <>
        <Button label="Share" onPress={() => void requireDisplayName(visibility).then(onResult)} />
        {displayNameSheet}
      </>
    );
  }

  const platform = createFakePlatform();
  platform.fakeApi.server.signIn('camille@lacet.test', { displayName });
  platform.setOnline(isOnline);
  await renderWithProviders(<ShareButton />, await createTestContext(platform));
  await pressControl('Share');
  return onResult;
}

it.each<ShareOptions>([{ displayName: 'Camille' }, { visibility: 'private' }])(
  'resolves to true without asking for %j',
  async (options) => {
    expect(await startSharing(options)).toHaveBeenCalledWith(true);
  },
);

it('suggests no name from the email address', async () => {
  await startSharing();

  expect(screen.getByLabelText('Prénom ou pseudo')).toHaveDisplayValue('');
});

it.each([true, false])(
  'resolves to true once a name is saved, with isOnline %s',
  async (isOnline) => {
    const onResult = await startSharing({ isOnline });

    await userEvent.paste(screen.getByLabelText('Prénom ou pseudo'), 'Dominique');
    await pressControl('Enregistrer');

    await waitFor(() => expect(onResult).toHaveBeenCalledWith(true));
  },
);

it('resolves to false when the sheet is closed', async () => {
  const onResult = await startSharing();

  await pressControl('Fermer');

  expect(onResult).toHaveBeenCalledWith(false);
});
