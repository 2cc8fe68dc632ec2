import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render';

/** Presses each control in turn, and applies the renders and replies that follow. */
export async function pressTestId(...testIds: string[]) {
  for (const testId of testIds) {
    fireEvent.press(screen.getByTestId(testId));
    await advanceTime();
  }
}

/** Like `pressTestId`, and also applies the requests that those replies start. */
export async function pressButton(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', { name }));
    await advanceTime();
    await advanceTime();
  }
}
