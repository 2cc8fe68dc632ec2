import { View } from 'react-native';
import { ServicesProvider, type Services } from './services';

export function App({ services }: { services: Services }) {
  return (
    <ServicesProvider services={services}>
      <View />
    </ServicesProvider>
  );
}
