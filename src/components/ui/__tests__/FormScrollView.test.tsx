import { fireEvent, render, screen } from '@testing-library/react-native';
import { type HostInstance, Keyboard, ScrollView, TextInput } from 'react-native';

import { FormScrollView } from '../FormScrollView';

const focusedField: Pick<HostInstance, 'measureLayout'> = {
  measureLayout: (_ancestor, onSuccess) => onSuccess(0, 300, 200, 52),
};
const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

function resizeForm({ isKeyboardVisible }: { isKeyboardVisible: boolean }) {
  scrollTo.mockClear();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue(focusedField as HostInstance);
  render(<FormScrollView />);
  fireEvent(screen.root, 'layout');
}

it('scrolls to the label of the focused field when the keyboard shrinks the view', () => {
  resizeForm({ isKeyboardVisible: true });

  expect(scrollTo).toHaveBeenCalledWith({ y: 260 });
});

it('keeps its offset when it is resized without a keyboard', () => {
  resizeForm({ isKeyboardVisible: false });

  expect(scrollTo).not.toHaveBeenCalled();
});
