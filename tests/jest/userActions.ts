import { screen, userEvent, waitFor } from '@testing-library/react-native';

type TextMatch = string | RegExp;

export function findButton(name: TextMatch) {
  return screen.findByRole('button', { name });
}

export function queryButton(name: TextMatch) {
  return screen.queryByRole('button', { name });
}

/** Waits until the control is on screen and enabled, then presses it. */
export async function pressControl(role: string, name: TextMatch) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: TextMatch) {
  return pressControl('button', name);
}

/** Presses the list row that has `text` as its title or subtitle. */
export async function pressRow(text: TextMatch) {
  await userEvent.press(await screen.findByText(text));
}

export function selectTab(name: TextMatch) {
  return pressControl('tab', name);
}

/** Replaces the field's content with `text`. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Waits until `text` is on screen. */
export async function expectText(text: TextMatch) {
  await screen.findAllByText(text);
}

/** Waits until `text` is not on screen. */
export function expectNoText(text: TextMatch) {
  return waitFor(() => {
    if (screen.queryAllByText(text).length > 0) throw new Error(`text ${text} is on screen`);
  });
}
