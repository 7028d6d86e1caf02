import type { FormField } from '@trade-service/domain';
import Camera from 'lucide-react-native/icons/camera';
import Hash from 'lucide-react-native/icons/hash';
import Signature from 'lucide-react-native/icons/signature';
import SquareCheck from 'lucide-react-native/icons/square-check';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Type from 'lucide-react-native/icons/type';
import type { IconGlyph } from '../../ui/icon.tsx';

interface FieldTypeWording {
  label: string;
  icon: IconGlyph;
  /** The placeholder of the field's label in the builder. */
  example: string;
  /** The error beside a required field that has no answer. */
  missingMessage: string;
}

export const fieldTypes: Record<FormField['type'], FieldTypeWording> = {
  checkbox: {
    label: 'Checkbox',
    icon: SquareCheck,
    example: 'Water turned off',
    missingMessage: 'Tick this to finish.',
  },
  yes_no: { label: 'Yes or no', icon: ToggleRight, example: 'Any leaks?', missingMessage: 'Choose Yes or No.' },
  text: { label: 'Text', icon: Type, example: 'Work carried out', missingMessage: 'Enter an answer.' },
  number: { label: 'Number', icon: Hash, example: 'Pressure (kPa)', missingMessage: 'Enter a number.' },
  photo: { label: 'Photos', icon: Camera, example: 'Photos before work', missingMessage: 'Add a photo.' },
  signature: { label: 'Signature', icon: Signature, example: 'Client’s signature', missingMessage: 'Add a signature.' },
};
