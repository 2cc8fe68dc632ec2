import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { buildUser } from '../../jest/builders';
import { getCurrentRoute, renderComponent } from '../../jest/render';
import { Button } from '../components/common';
import { navigationRef } from '../navigation/navigationRef';
import { storeUser } from '../stores/session';
import { usePremiumAction } from './usePremium';

function ExportButton() {
  const [label, setLabel] = useState('Export');
  const runPremiumAction = usePremiumAction();
  return (
    <Button label={label} onPress={() => runPremiumAction('export', () => setLabel('Exported'))} />
  );
}

async function pressExport(entitlement) {
  await renderComponent(<ExportButton />, { user: { entitlement } });
  fireEvent.press(screen.getByRole('button', { name: 'Export' }));
}

test.each(['trial', 'premium'])('runs the action for a %s rider', async entitlement => {
  await pressExport(entitlement);

  expect(screen.getByRole('button')).toHaveTextContent('Exported');
});

test('opens Paywall for a free rider', async () => {
  await pressExport('free');

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'export' } });
});

test.each([
  ['premium', 'Exported'],
  ['free', 'Export'],
])('a rider who leaves Paywall as %s sees %s', async (entitlement, expected) => {
  await pressExport('free');

  await act(async () => storeUser(buildUser({ entitlement })));
  await act(async () => navigationRef.goBack());

  expect(screen.getByRole('button')).toHaveTextContent(expected);
});
