import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiStub } from '../../../jest/apiStub';
import { buildPage, buildRouteSummary } from '../../../jest/builders';
import { advanceTime, renderComponent } from '../../../jest/render';
import { navigateTo, renderSignedInApp } from '../../../jest/renderApp';
import { showToast } from '../../stores/toast';
import { Screen } from './Screen';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { calculateClearance } from './ToastAvoidanceView';

const screenWithFooter = <Screen footer={<Text>Save</Text>} />;

function reportHeight(testID: string, height: number) {
  fireEvent(screen.getByTestId(testID), 'layout', { nativeEvent: { layout: { height } } });
}

test('keeps toasts above the footer', async () => {
  await renderComponent(screenWithFooter);

  reportHeight('screen-footer', 96);

  expect(screen.getByTestId('toast-clearance')).toHaveStyle({ height: 96 });
});

test('ignores the footer of a covered screen', async () => {
  await renderComponent(screenWithFooter);
  reportHeight('screen-footer', 96);

  await navigateTo('Paywall', {});

  expect(screen.getByTestId('toast-clearance')).toHaveStyle({ height: 8 });
});

test('keeps toasts above the content and the handle of an open sheet', async () => {
  await renderComponent(<Sheet isOpen onClose={jest.fn()} testID="sheet" />);

  reportHeight('sheet', 300);

  expect(screen.getByTestId('toast-clearance')).toHaveStyle({ height: 324 });
});

test('keeps toasts above the buttons of a sheet that fills the window', async () => {
  await renderComponent(<Sheet isOpen onClose={jest.fn()} testID="sheet" />);

  reportHeight('sheet', 2000);

  expect(screen.getByTestId('toast-clearance')).toHaveStyle({ height: 136 });
});

test('keeps toasts above the tab bar', async () => {
  await renderSignedInApp();

  reportHeight('tab-library', 80);

  expect(screen.getByTestId('toast-clearance')).toHaveStyle({ height: 80 });
});

test("keeps toasts above Library's floating Import button", async () => {
  apiStub.onGet('/routes').reply(200, buildPage([buildRouteSummary()]));
  await renderSignedInApp();

  reportHeight('tab-library', 80);

  expect(screen.getByTestId('toast-clearance')).toHaveStyle({ height: 148 });
});

test.each([
  ['in the middle of the screen', 300, 0],
  ['under the toast', 480, 80],
  ['scrolled out of view', 600, 0],
])('calculates the clearance of a control %s', (_description, top, expected) => {
  expect(calculateClearance({ top, height: 52 }, 560, 60)).toBe(expected);
});

test('dismisses a toast on a press', async () => {
  await renderComponent(<Screen />);
  act(() => showToast({ message: 'Route renamed' }));

  fireEvent.press(screen.getByText('Route renamed'));
  await advanceTime();

  expect(screen.queryByTestId('toast')).not.toBeOnTheScreen();
});
