import type { ReactElement } from 'react';
import { Badge } from '../../ui/badge.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import type { IconGlyph } from '../../ui/icon.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';

interface UnavailableCardProps {
  icon: IconGlyph;
  title: string;
  message: string;
}

/** Replaces the card of an integration that the server has no settings for. */
export function UnavailableCard({ icon, title, message }: UnavailableCardProps): ReactElement {
  return (
    <Card>
      <Row
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={message}
        lineCount={0}
        trailing={<Badge label="Unavailable" tone="neutral" />}
      />
    </Card>
  );
}
