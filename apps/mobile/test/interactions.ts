import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { actAndSettle } from './render-app';

/** Presses a control, and renders the result of the work that it starts. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await actAndSettle(() => fireEvent.press(control));
}

/** Presses a button of the open dialog or sheet, and waits until its action has run. */
export async function pressInModal(name: string | RegExp) {
  const modal = await screen.findByTestId('modal');
  fireEvent.press(await within(modal).findByRole('button', { name, disabled: false }));
  await waitFor(() => expect(modal).not.toBeOnTheScreen());
  await actAndSettle(() => undefined);
}

/** Closes the open sheet without choosing anything in it. */
export async function dismissSheet() {
  fireEvent(screen.getByRole('button', { name: 'Close' }), 'accessibilityTap');
  await waitFor(() => expect(screen.queryByTestId('modal')).not.toBeOnTheScreen());
}

export async function enterText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await actAndSettle(() => fireEvent.changeText(field, text));
}

/** Presses Android's back button. */
export function pressBackButton() {
  return actAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
