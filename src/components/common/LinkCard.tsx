import type { ReactNode } from 'react';

import { Card, type CardProps } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { LabelBlock } from './LabelBlock';
import { Row } from './Row';

interface LinkCardProps extends Omit<CardProps, 'children'> {
  icon: IconName;
  title: string;
  description?: string;
  onPress: () => void;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

export function LinkCard({ icon, title, description, accessory, ...props }: LinkCardProps) {
  return (
    <Card {...props}>
      <Row>
        <IconTile icon={icon} />
        <LabelBlock title={title} description={description} />
        {accessory ?? <Icon name="chevron-right" color="textMuted" />}
      </Row>
    </Card>
  );
}
