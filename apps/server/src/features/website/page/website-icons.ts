import type { Trade } from '@trade-service/domain';
import { readIcon } from '../../../pages/icons.ts';

export const websiteIcons = {
  arrowRight: readIcon('arrow-right'),
  eye: readIcon('eye'),
  mail: readIcon('mail'),
  mapPin: readIcon('map-pin'),
  plus: readIcon('plus'),
};

export const tradeIcons: Record<Trade, string> = {
  plumbing: readIcon('droplets'),
  electrical: readIcon('zap'),
  cleaning: readIcon('sparkles'),
  landscaping: readIcon('sprout'),
  pest_control: readIcon('bug-off'),
  pool_service: readIcon('waves-ladder'),
  locksmithing: readIcon('key-round'),
  appliance_repair: readIcon('washing-machine'),
  other: readIcon('wrench'),
};
