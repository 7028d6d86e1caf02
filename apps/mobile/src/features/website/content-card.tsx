import type { Website } from '@trade-service/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Type from 'lucide-react-native/icons/type';
import { useState, type ReactElement } from 'react';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { ListModal, type ListField } from './list-modal.tsx';
import { TextModal } from './text-modal.tsx';

export function ContentCard({ website }: { website: Website }): ReactElement {
  const [editing, setEditing] = useState<ListField | 'text' | null>(null);
  const closeModal = (): void => setEditing(null);

  return (
    <>
      <Card>
        <Row
          leading={<IconTile icon={Type} />}
          title="Headline and about"
          subtitle={website.about.replace(/\s+/g, ' ') || 'Tell people about your business'}
          lineCount={2}
          onPress={() => setEditing('text')}
        />
        <Row
          leading={<IconTile icon={ListChecks} />}
          title="Services"
          subtitle={website.services.join(', ') || 'List the work you do'}
          lineCount={2}
          onPress={() => setEditing('services')}
        />
        <Row
          leading={<IconTile icon={MapPin} tone={website.areas.length === 0 ? 'warning' : 'neutral'} />}
          title="Service areas"
          subtitle={website.areas.join(', ') || 'Add your suburbs, so locals find you'}
          lineCount={2}
          onPress={() => setEditing('areas')}
        />
      </Card>
      {editing === 'text' && <TextModal website={website} onClose={closeModal} />}
      {editing !== null && editing !== 'text' && (
        <ListModal field={editing} items={website[editing]} onClose={closeModal} />
      )}
    </>
  );
}
