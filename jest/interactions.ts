import { act, fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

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

/** Returns the refresh control of the focused screen. */
export function getRefreshControl() {
  const control = screen
    .UNSAFE_getAllByType(RefreshControl)
    .find(element => !isHiddenFromAccessibility(element));
  if (!control) {
    throw new Error('the focused screen has no RefreshControl');
  }
  return control;
}

export async function pullToRefresh() {
  // Not awaited, because a test may withhold the reply.
  act(() => {
    getRefreshControl().props.onRefresh();
  });
  await advanceTime();
  await advanceTime();
}
