import { describe, expect, it } from 'vitest';

import { COVER_PROMPT } from './cover-prompt';
import { READING_JSON_SCHEMA } from './reading-json-schema';

interface SchemaNode {
  properties?: Record<string, SchemaNode>;
  items?: SchemaNode;
  anyOf?: SchemaNode[];
  enum?: unknown[];
  maxLength?: number;
}

function listNodes(node: SchemaNode): SchemaNode[] {
  const children = [
    Object.values(node.properties ?? {}),
    node.items ?? [],
    node.anyOf ?? [],
  ].flat();
  return [node, ...children.flatMap(listNodes)];
}

const nodes = listNodes(READING_JSON_SCHEMA);

describe('the schema', () => {
  it('has an object at its root', () => {
    expect(READING_JSON_SCHEMA.type).toBe('object');
  });

  it('requires every field and allows no other', () => {
    for (const node of nodes.filter(({ properties }) => properties)) {
      expect(node).toMatchObject({
        required: Object.keys(node.properties!),
        additionalProperties: false,
      });
    }
  });

  it.each(['$ref', 'pattern', 'oneOf', 'allOf'])('does not use %s', (keyword) => {
    expect(nodes.filter((node) => keyword in node)).toEqual([]);
  });

  it('keeps every maxLength under 2,000', () => {
    expect(Math.max(...nodes.map(({ maxLength }) => maxLength ?? 0))).toBeLessThan(2000);
  });
});

describe('the prompt', () => {
  function listUnmentioned(words: unknown[]) {
    return words.filter((word) => !new RegExp(`\\b${word}\\b`).test(COVER_PROMPT));
  }

  it('mentions every field of the schema', () => {
    expect(listUnmentioned(nodes.flatMap((node) => Object.keys(node.properties ?? {})))).toEqual(
      [],
    );
  });

  it('mentions every enum value of the schema', () => {
    expect(listUnmentioned(nodes.flatMap((node) => node.enum ?? []))).toEqual([]);
  });
});
