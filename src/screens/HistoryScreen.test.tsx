import { fireEvent, screen } from '@testing-library/react-native';

import { buildHistoryEntry, stubLibrary } from '../../jest/libraryStub';
import { advanceTime, getCurrentRoute } from '../../jest/render';
import { navigateTo, renderSignedInApp } from '../../jest/renderApp';

async function openHistory(...entries) {
  stubLibrary({ history: entries.map(entry => buildHistoryEntry(entry)) });
  await renderSignedInApp();
  await navigateTo('History');
}

test("groups analyses by day in the phone's time zone", async () => {
  await openHistory(
    { id: 'noon', createdAt: '2027-05-06T10:00:00Z' },
    { id: 'after-midnight', createdAt: '2027-05-05T22:30:00Z' },
    { id: 'earlier', createdAt: '2027-05-02T10:00:00Z' },
  );

  const actual = screen.getAllByRole('heading').map(heading => heading.props.children);

  expect(actual).toEqual(['History', 'Today', '2\u00A0May']);
});

test('names an unchecked source beside the score', async () => {
  await openHistory({ uncheckedSources: ['incidents'] });

  expect(screen.getByText('Roadworks not checked')).toBeVisible();
});

test.each([
  ['a past analysis as it was', false, { routeId: 'route-1', analysisId: 'analysis-1' }],
  ['the current analysis as the route', true, { routeId: 'route-1' }],
])('opens %s', async (_description, isCurrent, expected) => {
  await openHistory({ isCurrent });

  fireEvent.press(screen.getByTestId('history-card'));
  await advanceTime();

  expect(getCurrentRoute().params).toEqual(expected);
});

test('explains an empty history', async () => {
  await openHistory();

  expect(screen.getByText('No analyses yet')).toBeVisible();
});
