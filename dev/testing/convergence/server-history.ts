import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { Fetch } from '../../../apps/mobile/src/services/services.ts';
import type { TestOwner } from '../test-owner.ts';
import type { Write } from './server-actions.ts';
import {
  deriveId,
  instantSchema,
  pushRequestSchema,
  pushResponseSchema,
  runMutation,
  type MutationContext,
  type PushedMutation,
} from '@trade-service/domain';

export interface AppliedWrite {
  name: string;
  createdAt: string;
  write: Write;
}

/** Records what the server applies, in order, even when a phone never hears of it. */
export class ServerHistory {
  readonly writes: AppliedWrite[] = [];
  readonly appliedMutationIds = new Set<string>();
  private readonly owner: TestOwner;

  constructor(owner: TestOwner) {
    this.owner = owner;
  }

  readonly fetchAndRecord: Fetch = async (url, options) => {
    const response = await fetch(url, options);
    const responseText = await response.text();
    if (url.endsWith('/push') && typeof options.body === 'string') {
      const { mutations } = pushRequestSchema.parse(JSON.parse(options.body));
      const { results, failedMutationId } = pushResponseSchema.parse(JSON.parse(responseText));
      expect.soft(mutations.find(({ id }) => id === failedMutationId)).toBeUndefined();
      const appliedMutations = mutations.filter((_, index) => results[index]?.rejection === null);
      appliedMutations.forEach((mutation) => this.recordMutation(mutation));
    }
    return new Response(responseText, { status: response.status });
  };

  async applyServerWrite(name: string, write: Write): Promise<void> {
    const writeId = randomUUID();
    const repeatableWrite: Write = (context) => write(makeRepeatable(context, writeId));
    await this.owner.write(repeatableWrite);
    this.writes.push({ name, createdAt: this.owner.server.dependencies.clock.now(), write: repeatableWrite });
  }

  private recordMutation({ id, name, input, createdAt }: PushedMutation): void {
    if (this.appliedMutationIds.has(id)) return;
    this.appliedMutationIds.add(id);
    const now = this.owner.server.dependencies.clock.now();
    const isTimePossible = createdAt <= now && instantSchema.safeParse(createdAt).success;
    this.writes.push({
      name,
      createdAt: isTimePossible ? createdAt : now,
      write: (context) => runMutation(context, name, input),
    });
  }
}

/** Derives the ids that a write creates from `writeId`, and drops its tasks, which would write at unrecorded times. */
function makeRepeatable(context: MutationContext, writeId: string): MutationContext {
  let idCount = 0;
  const server = context.server && {
    ...context.server,
    createId: () => deriveId(writeId, String(idCount++)),
    enqueueTask: () => Promise.resolve(),
  };
  return { ...context, server };
}
