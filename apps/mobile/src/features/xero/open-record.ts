import type { XeroRecord, XeroRecordKind } from '@trade-service/domain';
import { router } from 'expo-router';

const routeSegments: Record<XeroRecordKind, string> = {
  client: 'clients',
  invoice: 'invoices',
  expense: 'expenses',
  receipt: 'expenses',
};

export function openRecord({ recordKind, recordId }: XeroRecord): void {
  router.push(`/${routeSegments[recordKind]}/${recordId}`);
}
