import { useOpenBrowser } from '../../hooks/useOpenBrowser';
import { Icon, ListRow } from '../common';

export function CreditRow({ name, credit, url }: { name: string; credit: string; url: string }) {
  const openBrowser = useOpenBrowser();
  return (
    <ListRow
      role="link"
      title={name}
      description={credit}
      accessory={<Icon name="open-in-new" size={18} color="textMuted" />}
      onPress={() => openBrowser(url)}
    />
  );
}
