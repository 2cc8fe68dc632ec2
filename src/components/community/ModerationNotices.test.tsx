import { screen } from '@testing-library/react-native';

import { apiStub } from '../../../jest/apiStub';
import { buildPage, NOW } from '../../../jest/builders';
import { pressTestId } from '../../../jest/interactions';
import { advanceTime, renderComponent } from '../../../jest/render';
import { deferReply } from '../../../jest/replies';
import { ModerationNotices } from './ModerationNotices';

beforeEach(async () => {
  const notification = {
    id: 'notification-1',
    targetType: 'route',
    routeName: 'La Rabassa',
    text: '',
    createdAt: NOW,
  };
  apiStub.onGet('/me/notifications').reply(200, buildPage([notification]));
  await renderComponent(<ModerationNotices />);
  await advanceTime();
});

test('names the hidden route', () => {
  expect(screen.getByText('A moderator hid your route “La Rabassa”')).toBeOnTheScreen();
});

test('removes a dismissed notice at once', async () => {
  deferReply(apiStub.onDelete('/me/notifications/notification-1'));

  await pressTestId('dismiss-notice-button');

  expect(screen.queryByTestId('moderation-notice')).toBeNull();
});
