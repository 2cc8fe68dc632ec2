import { calculateDefaultPanelHeight } from './panelHeight';

test('the panel grows by the height of its notes', () => {
  expect(calculateDefaultPanelHeight(844, 26) - calculateDefaultPanelHeight(844)).toBe(26);
});

test('tall notes leave about a third of the window to the map', () => {
  expect(calculateDefaultPanelHeight(844, 200)).toBe(574);
});
