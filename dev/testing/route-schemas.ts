import type { z } from 'zod';
import type { App } from '../../apps/server/src/http/create-app.ts';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

export interface RouteSchemas {
  method: string;
  /** Such as `/api/files/:fileId`. */
  path: string;
  params: JsonSchema;
  query: JsonSchema;
  /** Null if the route declares none. */
  body: JsonSchema | null;
}

interface Operation {
  parameters?: { in: string; name: string; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

/** Returns what each of the product's routes takes, from the server's OpenAPI description. */
export function listRouteSchemas(app: App): RouteSchemas[] {
  const paths = app.swagger().paths as Record<string, Record<string, Operation>>;
  return Object.entries(paths)
    .filter(([path]) => !path.startsWith('/dev/'))
    .flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) => ({
        method: method.toUpperCase(),
        path: path.replace(/\{(\w+)\}/g, ':$1'),
        params: getParameterSchema(operation, 'path'),
        query: getParameterSchema(operation, 'query'),
        body: operation.requestBody?.content['application/json']?.schema ?? null,
      })),
    );
}

/** Returns the path of each field in `schema`, such as `changes.bankAccount.number`. Array indexes are left out. */
export function listFieldPaths(schema: unknown, prefix = ''): string[] {
  if (typeof schema !== 'object' || schema === null) return [];
  const { properties = {}, items, anyOf = [], oneOf = [], allOf = [] } = schema as JsonSchema;
  return [
    ...Object.entries(properties).flatMap(([name, field]) => [
      prefix + name,
      ...listFieldPaths(field, `${prefix}${name}.`),
    ]),
    ...[items, ...anyOf, ...oneOf, ...allOf].flatMap((child) => listFieldPaths(child, prefix)),
  ];
}

function getParameterSchema({ parameters = [] }: Operation, location: string): JsonSchema {
  const fields = parameters.filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(fields.map(({ name, schema }) => [name, schema])),
    required: fields.filter(({ required }) => required).map(({ name }) => name),
  };
}
