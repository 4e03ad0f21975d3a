import { screen } from '@testing-library/react-native';

/** Returns the text of every element with `testId`, with no-break spaces as plain spaces. */
export function getTextsByTestId(testId: string | RegExp): string[] {
  return screen.queryAllByTestId(testId).map(({ children }) => children.join('').replace(/\s/g, ' '));
}
