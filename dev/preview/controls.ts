import type { PreviewControls } from './controls.types';
import { incomingItems, receiveFile } from './services/incomingItems';
import { useSwitches } from './switches';

export const previewControls: PreviewControls = {
  setOffline: isOffline => void useSwitches.setState({ isOffline }),
  setBillingOutcome: billingOutcome => void useSwitches.setState({ billingOutcome }),
  setLocationOutcome: locationOutcome => void useSwitches.setState({ locationOutcome }),
  setPosition: position => void useSwitches.setState({ position }),
  shareFile: (name, content) => receiveFile(new File([content], name)),
  shareText: text => incomingItems.emit({ kind: 'text', text }),
  openLink: url => incomingItems.emit({ kind: 'link', url }),
};
