import { sql } from 'kysely';
import type { Database } from '../../database/database-schema.ts';
import type { OrganisationKey, XeroLinkKind } from '../../database/xero-tables.ts';

export interface XeroLink {
  xeroId: string;
  snapshot: object | null;
}

/** The `xeroId` of each record in one organisation. Links are not synced rows, so saving one does not look like an edit. */
export interface XeroLinks {
  /** Returns the links that exist, by record id. */
  load(kind: XeroLinkKind, recordIds: string[]): Promise<Map<string, XeroLink>>;
  listRecordIds(kind: XeroLinkKind, xeroIds: string[]): Promise<string[]>;
  save(kind: XeroLinkKind, recordId: string, link: Pick<XeroLink, 'xeroId'> & Partial<XeroLink>): Promise<void>;
  delete(kind: XeroLinkKind, recordId: string): Promise<void>;
}

export function createXeroLinks(database: Database, key: OrganisationKey): XeroLinks {
  return {
    async load(kind, recordIds) {
      if (recordIds.length === 0) return new Map();
      const rows = await database
        .selectFrom('xeroLinks')
        .select(['recordId', 'xeroId', 'snapshot'])
        .where(({ and }) => and({ ...key, kind }))
        .where('recordId', 'in', recordIds)
        .execute();
      return new Map(rows.map(({ recordId, ...link }) => [recordId, link]));
    },

    async listRecordIds(kind, xeroIds) {
      const rows = await database
        .selectFrom('xeroLinks')
        .select('recordId')
        .where(({ and }) => and({ ...key, kind }))
        .where('xeroId', '=', sql<string>`any(${xeroIds})`)
        .execute();
      return rows.map(({ recordId }) => recordId);
    },

    async save(kind, recordId, { xeroId, snapshot = null }) {
      await database
        .insertInto('xeroLinks')
        .values({ ...key, kind, recordId, xeroId, snapshot })
        .onConflict((conflict) =>
          conflict.columns(['businessId', 'organisationId', 'kind', 'recordId']).doUpdateSet({ xeroId, snapshot }),
        )
        .execute();
    },

    async delete(kind, recordId) {
      await database
        .deleteFrom('xeroLinks')
        .where(({ and }) => and({ ...key, kind, recordId }))
        .execute();
    },
  };
}

/** Returns the text in a Xero record's reference by which it is found again if the response to its creation is lost. */
export function getRecordMarker(recordId: string): string {
  return `TS-${recordId.slice(-12).toUpperCase()}`;
}

/** Returns true if `remote` was created for the record. The link still identifies one whose reference was edited. */
export function isCreatedFor(
  recordId: string,
  remote: { id: string; reference: string },
  links: Map<string, XeroLink>,
): boolean {
  return links.get(recordId)?.xeroId === remote.id || remote.reference.includes(getRecordMarker(recordId));
}
