import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../jest/render';
import { Text } from '.';

async function renderFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const failure = { isActive: true };
  function FailingScreen() {
    if (failure.isActive) {
      throw new Error('render failed');
    }
    return <Text>Recovered</Text>;
  }
  return { failure, ...(await renderComponent(<FailingScreen />)) };
}

test('reports a render error', async () => {
  const { services } = await renderFailingScreen();

  expect(services.crashReporter.errors).toEqual([new Error('render failed')]);
});

test('mounts the app again on request', async () => {
  const { failure } = await renderFailingScreen();

  failure.isActive = false;
  fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));

  expect(await screen.findByText('Recovered')).toBeVisible();
});
