import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Dimensions, Platform, StyleSheet, View } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';
import { FieldRow } from '@/components/forms/field-layout';
import { buildBaseCase, FARM_ID } from '@/test/factories';
import { createDeferred } from '@/test/fakes/deferred';
import { advanceTime, renderApp } from '@/test/render-app';
import { fillInput, openDropdown, pressButton } from '@/test/user-actions';

const records = buildBaseCase();
const FIELD_EDITOR = { records, path: `/field-editor?farmId=${FARM_ID}` };
const PLAN_EDITOR = { records, path: '/plan-editor' };

function setKeyboardHeight(height: number): void {
  const keyboardState = { ...KeyboardController.state(), height, isVisible: height > 0 };
  jest.mocked(useKeyboardState).mockImplementation((selectValue) => selectValue?.(keyboardState));
}

function setSafeAreaInsets(insets: { top: number; bottom: number }): void {
  const providers = screen.UNSAFE_root.findAll(({ props }) => props.onInsetsChange !== undefined);
  const event = { nativeEvent: { insets: { left: 0, right: 0, ...insets } } };
  act(() => providers.forEach(({ props }) => props.onInsetsChange(event)));
}

async function pressBackButton(): Promise<void> {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
  await advanceTime();
}

beforeEach(() => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  setKeyboardHeight(0);
});

it('keeps a sheet clear of the status bar and the home bar', async () => {
  await renderApp(FIELD_EDITOR);

  setSafeAreaInsets({ top: 47, bottom: 34 });

  expect(screen.getByLabelText('New field')).toHaveStyle({ maxHeight: 773, paddingBottom: 50 });
});

it('limits a sheet to the height above the keyboard', async () => {
  setKeyboardHeight(300);

  await renderApp(FIELD_EDITOR);

  expect(screen.getByLabelText('New field')).toHaveStyle({ maxHeight: 520 });
});

it('positions toasts above the keyboard and the footer', async () => {
  setKeyboardHeight(300);

  await renderApp(FIELD_EDITOR);

  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBe(412);
});

it('translates the button above the iOS number pad', async () => {
  await renderApp({ records, path: '/rainfall-editor', language: 'af' });

  expect(screen.getByLabelText('Reën gemeet')).toHaveProp('inputAccessoryViewButtonLabel', 'Klaar');
});

it('announces a refused save to screen readers', async () => {
  await renderApp(FIELD_EDITOR);

  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Check the marked values.');
});

it('opens a dropdown only after the keyboard has closed', async () => {
  await renderApp(PLAN_EDITOR);
  const dismissal = createDeferred();
  jest.mocked(KeyboardController.dismiss).mockReturnValueOnce(dismissal.promise);

  await openDropdown('Crop');
  expect(screen.queryByRole('radio', { name: 'Soybeans' })).toBeNull();
  dismissal.resolve();
  await advanceTime();

  expect(screen.getByRole('radio', { name: 'Soybeans' })).toBeOnTheScreen();
});

it('closes a dropdown through a translated button', async () => {
  await renderApp({ ...PLAN_EDITOR, language: 'af' });
  await openDropdown('Gewas');
  expect(screen.getByRole('radio', { name: 'Sojabone' })).toBeOnTheScreen();

  await pressButton('Maak toe');

  expect(screen.queryByRole('radio', { name: 'Sojabone' })).toBeNull();
});

it("widens a form's columns with the system text size, so that they stack", async () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });

  await renderApp({ records, path: '/rainfall-editor' });

  const [column] = screen.UNSAFE_getByType(FieldRow).findByType(View).props.children;
  expect(StyleSheet.flatten(column.props.style).flexBasis).toBe(300);
});

it('deletes exported files on sign-out', async () => {
  const { documents } = await renderApp({ records, path: '/settings' });
  expect(documents.deleteCachedFiles).not.toHaveBeenCalled();

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(documents.deleteCachedFiles).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  describe('Android', () => {
    it('stays on the screen when the back button is pressed over a dropdown', async () => {
      const { getPathname } = await renderApp(PLAN_EDITOR);
      await openDropdown('Crop');

      await pressBackButton();

      expect(getPathname()).toBe('/plan-editor');
    });

    it('asks before the back button discards typed text', async () => {
      await renderApp(FIELD_EDITOR);
      await fillInput('Hectares', '80');

      await pressBackButton();

      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    it('asks before a tap on the backdrop discards typed text', async () => {
      await renderApp(FIELD_EDITOR);
      await fillInput('Hectares', '80');

      await pressButton('Dismiss');

      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    it('closes only the topmost sheet on the back button', async () => {
      await renderApp(FIELD_EDITOR);
      await fillInput('Hectares', '80');
      await pressButton('Close');

      await pressBackButton();

      expect(screen.queryByText('Discard your changes?')).toBeNull();
      expect(screen.getByLabelText('Hectares')).toHaveDisplayValue('80');
    });

    it('keeps the props of an open date dialog when its form renders again', async () => {
      await renderApp({ records, path: '/rainfall-editor' });
      await openDropdown('Date');
      const { props } = screen.UNSAFE_getByType(DateTimePicker);

      await fillInput('Rain measured', '12');

      expect(screen.UNSAFE_getByType(DateTimePicker).props).toBe(props);
    });
  });
}
