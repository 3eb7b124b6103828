import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { ApiError } from '@/lib/api/errors';
import { pressControl } from '@test/support/pressControl';
import { renderWithProviders } from '@test/support/renderWithProviders';

import { Button } from '../Button';
import { ModalSheet } from '../ModalSheet';
import { TextField } from '../TextField';
import { useDiscardGuard } from '../useDiscardGuard';
import { useErrorToast } from '../useErrorToast';

function NoteEditor() {
  const [isOpen, setIsOpen] = useState(false);
  const [note, setNote] = useState('');
  const requestClose = useDiscardGuard(note !== '', () => setIsOpen(false));

  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ModalSheet title="Editor" onClose={requestClose}>
          <TextField label="Note" value={note} onChangeText={setNote} />
        </ModalSheet>
      )}
    </>
  );
}

async function openEditor(note = '') {
  const { platform } = await renderWithProviders(<NoteEditor />);
  await pressControl('Open');
  await userEvent.paste(screen.getByLabelText('Note'), note);
  return { pressBack: () => act(async () => platform.backButton.press()) };
}

describe('ModalSheet', () => {
  it('hides the screen behind it from screen readers', async () => {
    await openEditor();

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  it('closes on the back button', async () => {
    const { pressBack } = await openEditor();

    await pressBack();

    expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
  });

  it('releases the back button once closed', async () => {
    const { pressBack } = await openEditor();

    await pressControl('Fermer');

    expect(await pressBack()).toBe(false);
  });
});

describe('useDiscardGuard', () => {
  it('keeps typed text when the back button dismisses the dialog', async () => {
    const { pressBack } = await openEditor('draft');
    await pressControl('Fermer');

    await pressBack();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('draft');
  });

  it('closes the sheet once confirmed', async () => {
    await openEditor('draft');
    await pressControl('Fermer');

    await pressControl('Abandonner');

    expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
  });
});

describe('useErrorToast', () => {
  function FailingButton({ error }: { error: unknown }) {
    const showErrorToast = useErrorToast();
    return <Button label="Fail" onPress={() => showErrorToast(error)} />;
  }

  afterEach(() => jest.useRealTimers());

  it.each([
    [new ApiError('route_not_available'), 'Parcours indisponible'],
    [new Error('ENOSPC'), 'Un problème est survenu. Réessayez.'],
  ])('shows user text for %s', async (error, expectedText) => {
    await renderWithProviders(<FailingButton error={error} />);

    await pressControl('Fail');

    expect(screen.getByRole('status')).toHaveTextContent(expectedText);
  });

  it('removes the toast after its duration', async () => {
    await renderWithProviders(<FailingButton error={null} />);
    jest.useFakeTimers();
    await pressControl('Fail');

    await act(() => jest.advanceTimersByTimeAsync(6000));

    expect(screen.queryByRole('status')).toBeNull();
  });
});
