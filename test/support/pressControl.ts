import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the control with this accessible `name`, then presses it. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}
