import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { parseCalendarDate } from '@/domain/calendar-date';
import { OWNER_CREDENTIALS } from './fakes/fake-accounts';
import { advanceTime } from './render-app';

/** Presses the last match, which is the topmost one while a sheet or menu is open. */
export async function pressByRole(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  // The first pass runs the handler; the second runs the effects of the screen that it opens.
  await advanceTime();
  await advanceTime();
}

export const pressButton = (name: string | RegExp) => pressByRole('button', name);
export const pressTab = (name: string) => pressByRole('tab', name);
export const openDropdown = (label: string) => pressButton(new RegExp(`^${label}: `));

export async function selectOption(label: string, optionLabel: string): Promise<void> {
  await openDropdown(label);
  await pressByRole('radio', optionLabel);
}

/** Replaces the input's text and leaves the input. */
export async function fillInput(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTime();
}

export async function pickDate(label: string, date: string): Promise<void> {
  await openDropdown(label);
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, parseCalendarDate(date));
  await (Platform.OS === 'ios' ? pressButton('Done') : advanceTime());
}

export async function submitSignIn({ email, password } = OWNER_CREDENTIALS): Promise<void> {
  await fillInput('Email', email);
  await fillInput('Password', password);
  await pressButton('Sign in');
}
