import { openFollowedRouteList, publishRoute, test } from '../support/community';
import { clickTestIds } from '../support/controls';
import { expect } from '../support/fixtures';
import { createAnalysedRoute } from '../support/routes';

/** Each choice excludes `publicRoute`: a road route of 35 km and 930 m of gain, with score 1. */
const CHOICE_TEST_IDS_BY_FILTER = {
  distance: ['minimum-40000', 'sheet-confirm'],
  gain: ['minimum-1500', 'sheet-confirm'],
  bikeType: ['option-gravel'],
  minScore: ['option-3'],
};

for (const [filterName, choiceTestIds] of Object.entries(CHOICE_TEST_IDS_BY_FILTER)) {
  test(`the ${filterName} filter leaves only the matching route`, async ({
    page,
    openApp,
    author,
    follower,
    publicRoute,
  }) => {
    const matchingRoute = await createAnalysedRoute(author, 'rabassa-gallina.gpx', {
      name: 'Two passes',
      bikeType: 'gravel',
    });
    await publishRoute(author, matchingRoute.id);
    await openApp(follower);
    await openFollowedRouteList(page);
    const routeCards = page.getByTestId('discover-list').getByTestId('route-card');
    await expect(routeCards).toHaveCount(2);
    await expect(routeCards.getByText(publicRoute.name)).toBeVisible();

    await clickTestIds(page, `filter-${filterName}`, ...choiceTestIds);

    await expect(routeCards).toHaveText([/Two passes/]);
  });
}
