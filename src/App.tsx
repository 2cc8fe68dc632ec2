import { AppProviders } from './AppProviders';
import { AppNavigator } from './navigation/AppNavigator';
import type { Services } from './services';

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <AppNavigator />
    </AppProviders>
  );
}
