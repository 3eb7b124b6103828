import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildRouteRecord } from '@test/builders/routeBuilders';
import { buildStraightTrack } from '@test/builders/trackBuilders';
import { createDeferred } from '@test/support/createDeferred';
import { pressControl } from '@test/support/pressControl';
import { renderWithProviders } from '@test/support/renderWithProviders';

import { RouteFormSheet } from '../RouteFormSheet';

const TRIM_LABEL = 'Masquer le départ et l’arrivée';

async function renderSheet({ distanceM = 5000 } = {}) {
  const handlers = { onSubmit: jest.fn().mockResolvedValue(undefined), onClose: jest.fn() };
  await renderWithProviders(
    <RouteFormSheet
      title="Détails"
      kind="planned"
      points={buildStraightTrack({ distanceM })}
      initialValues={buildRouteRecord()}
      {...handlers}
    />,
  );
  return handlers;
}

async function enterText(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

describe('RouteFormSheet', () => {
  afterEach(() => jest.restoreAllMocks());

  it('submits its five fields, with the text trimmed', async () => {
    const { onSubmit } = await renderSheet();
    await enterText('Nom', '  Crêtes ');
    await enterText('Description', 'Eau au refuge\n');
    await pressControl('Trail', 'radio');
    await pressControl('Public', 'radio');
    await pressControl(TRIM_LABEL, 'switch');

    await pressControl('Enregistrer');

    expect(onSubmit).toHaveBeenCalledWith({
      name: 'Crêtes',
      description: 'Eau au refuge',
      sport: 'trail',
      visibility: 'public',
      isPrivacyTrimEnabled: true,
    });
  });

  it.each([
    { label: 'Nom', text: '   ', message: 'Donnez un nom à ce parcours.' },
    { label: 'Nom', text: 'a'.repeat(81), message: 'Le nom ne peut pas dépasser 80 caractères.' },
    {
      label: 'Description',
      text: 'a'.repeat(2001),
      message: 'La description ne peut pas dépasser 2 000 caractères.',
    },
  ])('does not submit, and shows "$message"', async ({ label, text, message }) => {
    const { onSubmit } = await renderSheet();
    await enterText(label, text);

    await pressControl('Enregistrer');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('hides the privacy trim of a private route', async () => {
    await renderSheet();

    expect(screen.queryByRole('switch', { name: TRIM_LABEL })).toBeNull();
  });

  it('says when the track is too short to trim', async () => {
    await renderSheet({ distanceM: 600 });

    await pressControl('Avec le lien', 'radio');
    await pressControl(TRIM_LABEL, 'switch');

    expect(screen.getByText(/trop court/)).toBeOnTheScreen();
  });

  it('shows a failed save, and submits the same values again', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { onSubmit } = await renderSheet();
    onSubmit.mockRejectedValueOnce(new Error('The disk is full'));
    await enterText('Nom', 'Crêtes');
    await pressControl('Enregistrer');
    expect(await screen.findByText(/L’enregistrement a échoué/)).toBeOnTheScreen();

    await pressControl('Enregistrer');

    expect(onSubmit).toHaveBeenNthCalledWith(2, expect.objectContaining({ name: 'Crêtes' }));
  });

  it('stays open while it is saving', async () => {
    const { onClose, onSubmit } = await renderSheet();
    onSubmit.mockReturnValue(createDeferred().promise);
    await pressControl('Enregistrer');

    await pressControl('Fermer');

    expect(onClose).not.toHaveBeenCalled();
  });

  it('asks before closing with typed text', async () => {
    const { onClose } = await renderSheet();
    await enterText('Nom', 'Crêtes');

    await pressControl('Fermer');

    expect(screen.getByRole('button', { name: 'Abandonner' })).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});
