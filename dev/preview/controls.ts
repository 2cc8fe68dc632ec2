import { navigationRef } from '../../src/navigation/navigationRef';
import type { PreviewControls } from './controls.types';
import { incomingItems, receiveFile } from './services/incomingItems';
import { useSwitches } from './switches';

export const previewControls: PreviewControls = {
  setOffline: isOffline => useSwitches.setState({ isOffline }),
  setBillingOutcome: billingOutcome => useSwitches.setState({ billingOutcome }),
  setStoreStatus: storeStatus => useSwitches.setState({ storeStatus }),
  setLocationOutcome: locationOutcome => useSwitches.setState({ locationOutcome }),
  setPosition: position => useSwitches.setState({ position }),
  shareFile: (name, content) => receiveFile(new File([content], name)),
  shareText: text => incomingItems.emit({ kind: 'text', text }),
  openLink: url => incomingItems.emit({ kind: 'link', url }),
  openRouteScreen: (name, routeId) => navigationRef.navigate(name, { routeId }),
};
