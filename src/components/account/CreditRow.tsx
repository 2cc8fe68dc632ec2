import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../services';
import { Icon, ListRow } from '../common';

export function CreditRow({ name, credit, url }: { name: string; credit: string; url: string }) {
  const { systemApps } = useServices();
  const browserStart = useMutation({ mutationFn: () => systemApps.openBrowser(url) });
  return (
    <ListRow
      role="link"
      title={name}
      description={credit}
      accessory={<Icon name="open-in-new" size={18} color="textMuted" />}
      onPress={() => browserStart.mutate()}
    />
  );
}
