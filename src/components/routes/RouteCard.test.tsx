import { screen } from '@testing-library/react-native';

import { buildAnalysisSummary, buildRouteSummary } from '../../../jest/builders';
import { renderComponent } from '../../../jest/render';
import { Text } from '../common';
import { RouteCard } from './RouteCard';

const NO_HAZARDS = { score: 5, hazardCount: 0, hazardTypes: [] };

function renderCard({ analysis, route, detail } = {}) {
  const summary = buildRouteSummary({ analysisSummary: buildAnalysisSummary(analysis), ...route });
  return renderComponent(<RouteCard route={summary} detail={detail} onPress={() => {}} />);
}

test.each([
  [1346, '44.7 km · 1,346 m ↑'],
  [null, '44.7 km · gain unknown'],
])('shows a gain of %s as "%s"', async (gainM, expected) => {
  await renderCard({ route: { gainM } });

  expect(screen.getByText(expected)).toBeVisible();
});

test('speaks the score with its risk', async () => {
  await renderCard();

  expect(screen.getByLabelText('Score 3 out of 5, Moderate risk')).toBeVisible();
});

test('names the unchecked sources with "No hazards found"', async () => {
  await renderCard({ analysis: { ...NO_HAZARDS, uncheckedSources: ['incidents', 'weather'] } });

  expect(screen.getByText('No hazards found · Today')).toBeVisible();
  expect(screen.getByText('Roadworks not checked · Weather unavailable')).toBeVisible();
});

test('marks a partial score with its percentage', async () => {
  await renderCard({
    analysis: { isPartial: true, checkedPercent: 72, uncheckedSources: ['roads'] },
  });

  expect(screen.getByText('Partial score: 72% checked')).toBeVisible();
});

test('does not say "No hazards found" of a route without a score', async () => {
  await renderCard({
    analysis: { ...NO_HAZARDS, score: null, isPartial: true, checkedPercent: 0 },
  });

  expect(screen.getByText('No score · Today')).toBeVisible();
  expect(screen.getByText('Roads not checked')).toBeVisible();
});

test('names the worst finding even when the detail line is replaced', async () => {
  const worstFinding = { hazardType: 'closure', startDistanceM: 4200, text: 'Closed at km 4.2' };

  await renderCard({ analysis: { worstFinding }, detail: <Text>3 km away</Text> });

  expect(screen.getByText('Closed at km 4.2')).toBeVisible();
});

test('shows a pending route without a score', async () => {
  await renderCard({ route: { status: 'pending', score: null, analysisSummary: undefined } });

  expect(screen.getByText('Not analysed yet')).toBeVisible();
  expect(screen.queryByTestId('score-badge')).toBeNull();
});
