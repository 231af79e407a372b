import { fireEvent, screen, within } from '@testing-library/react-native';

import { performAction } from './app-driver';

type Name = string | RegExp;

/** The queries of the open dialog or sheet, which blocks the screen below it, or of the screen. */
export function getTopLayer() {
  const [layer] = screen.UNSAFE_root.findAll(
    ({ type, props }) => String(type) === 'Modal' || props.role === 'dialog',
    { deep: false },
  ).slice(-1);
  return layer ? within(layer) : screen;
}

export function getButton(name: Name) {
  return getTopLayer().getByRole('button', { name });
}

export function queryButton(name: Name) {
  return getTopLayer().queryByRole('button', { name });
}

export function getHeading(name: Name) {
  return getTopLayer().getByRole('heading', { name });
}

/** Throws unless exactly one enabled control has that role and name. */
export function pressControl(role: string, name: Name): Promise<void> {
  const control = getTopLayer().getByRole(role, { name, disabled: false });
  return performAction(() => fireEvent.press(control));
}

/** Presses each button in turn. */
export async function press(...names: Name[]): Promise<void> {
  for (const name of names) await pressControl('button', name);
}

export function selectOption(name: Name): Promise<void> {
  return pressControl('radio', name);
}

export function toggleSwitch(name: Name): Promise<void> {
  return pressControl('switch', name);
}

export function openTab(name: 'Home' | 'Students' | 'Progress' | 'Settings'): Promise<void> {
  // Home also has a "Students" button; the tab bar follows it in the tree.
  const tab = screen.getAllByRole('button', { name }).at(-1)!;
  return performAction(() => fireEvent.press(tab));
}

export function enterText(label: string, text: string): Promise<void> {
  const field = getTopLayer().getByLabelText(label);
  return performAction(() => fireEvent.changeText(field, text));
}

export function moveSlider(label: string, value: number): Promise<void> {
  const slider = screen.getByTestId(label, { includeHiddenElements: true });
  return performAction(() => fireEvent(slider, 'slidingComplete', value));
}
