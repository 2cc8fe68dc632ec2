import { screen } from '@testing-library/react-native';

import { apiStub, getRequestBodies } from '../../jest/apiStub';
import { buildPage } from '../../jest/builders';
import { buildReport } from '../../jest/communityBuilders';
import { pressTestId } from '../../jest/interactions';
import { advanceTime, renderComponent } from '../../jest/render';
import { deferReply, RATE_LIMIT_REPLY } from '../../jest/replies';
import { ReportsScreen } from './ReportsScreen';

const DECISION_PATH = '/reports/comment-1/decision';

async function renderReports() {
  apiStub.onGet('/reports').reply(200, buildPage([buildReport()]));
  await renderComponent(<ReportsScreen />, { user: { role: 'moderator' } });
  await advanceTime();
}

test('shows a reported comment with its reasons, route and author', async () => {
  await renderReports();

  expect(screen.getByTestId('report-card')).toHaveTextContent(
    /3 reports.*Spam or advertising.*La Rabassa.*Isard Veloç.*Cheap wheels here/,
  );
});

test.each([
  ['hide', ['hide-report-button', 'sheet-confirm']],
  ['dismiss', ['dismiss-report-button']],
])('sends the decision %s', async (decision, testIds) => {
  apiStub.onPost(DECISION_PATH).reply(204);
  await renderReports();

  await pressTestId(...testIds);

  expect(getRequestBodies('post', DECISION_PATH)).toEqual([{ decision }]);
});

test('removes a decided report at once', async () => {
  deferReply(apiStub.onPost(DECISION_PATH));
  await renderReports();

  await pressTestId('dismiss-report-button');

  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
});

test('restores a report whose decision fails', async () => {
  const sendReply = deferReply(apiStub.onPost(DECISION_PATH));
  await renderReports();

  await pressTestId('dismiss-report-button');
  await sendReply(RATE_LIMIT_REPLY);

  expect(screen.getByText('Cheap wheels here')).toBeOnTheScreen();
});
