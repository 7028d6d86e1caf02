import { gstCodeLabels, gstCodeSchema, timezoneSchema, type TaxMode, type Timezone } from '@trade-service/domain';
import type { Option } from '../../ui/inputs/choice.ts';

export const yesNoOptions: Option<boolean>[] = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export const gstCodeOptions = gstCodeSchema.options.map((value) => ({ value, label: gstCodeLabels[value] }));

export const taxModeOptions: Option<TaxMode>[] = [
  { value: 'exclusive', label: 'Exclude GST' },
  { value: 'inclusive', label: 'Include GST' },
];

export const timezoneOptions: Option<Timezone>[] = timezoneSchema.options.map((value) => ({
  value,
  label: value === 'Australia/Sydney' ? 'Sydney, Canberra' : value.replace('Australia/', '').replace('_', ' '),
}));
