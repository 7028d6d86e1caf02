/** JSON text that remembers the type it was serialised from. */
export type JsonText<Value> = string & { readonly parsedType?: Value };

export function toJsonText<Value>(value: Value): JsonText<Value> {
  return JSON.stringify(value);
}

export function parseJsonText<Value>(text: JsonText<Value>): Value;
export function parseJsonText<Value>(text: JsonText<Value> | null): Value | null;
export function parseJsonText<Value>(text: JsonText<Value> | null): Value | null {
  return text === null ? null : (JSON.parse(text) as Value);
}
