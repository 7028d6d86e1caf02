import { formatShortAddress, joinDetails, type Location } from '@trade-service/domain';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow, Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { LocationModal } from './location-modal.tsx';

export function LocationSection({ clientId, locations }: { clientId: string; locations: Location[] }): ReactElement {
  const [editing, setEditing] = useState<{ location: Location | null } | null>(null);
  return (
    <Section title="Addresses">
      <Card>
        {locations.map((location) => (
          <Row
            key={location.id}
            leading={<IconTile icon={MapPin} />}
            title={formatShortAddress(location.address)}
            subtitle={joinDetails(location.label, location.accessNotes)}
            lineCount={3}
            onPress={() => setEditing({ location })}
          />
        ))}
        <LinkRow label="Add address" icon={CirclePlus} onPress={() => setEditing({ location: null })} />
      </Card>
      {editing && <LocationModal clientId={clientId} location={editing.location} onClose={() => setEditing(null)} />}
    </Section>
  );
}
