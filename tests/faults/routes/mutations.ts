import * as fc from 'fast-check';
import { RawJson, serializeJson } from './operations.ts';

const SEED = 7;
const SAMPLE_COUNT_PER_FIELD = 1;
const SAMPLE_COUNT_PER_ROUTE = 3;
const NESTING_DEPTH = 50_000;

const WRONG_TYPES = [
  undefined,
  null,
  { toString: 1 },
  new RawJson('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)),
  new RawJson(`${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`),
];
const MALFORMED_TEXTS = ['', '\0', '\uD800', '__proto__', `'"\\%_#{{$&<\u202E`, 'a'.repeat(200_000)];
const MALFORMED_NUMBERS = [-1, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324, new RawJson('1e999')];
const EXTREME_DATES = ['2027-02-30', '2027-13-01', '0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31'];

function isDateSchema({ pattern }) {
  return pattern !== undefined && new RegExp(pattern).test('2027-01-08');
}

function containsId(schema) {
  return JSON.stringify(schema).includes('UUID');
}

function createArbitrary(schema) {
  const { anyOf, pattern, minimum: min, maximum: max } = schema;
  if (anyOf) {
    return fc.oneof(...anyOf.map(createArbitrary));
  }
  if (schema.enum || 'const' in schema) {
    return fc.constantFrom(...(schema.enum ?? [schema.const]));
  }
  if (isDateSchema(schema)) {
    const range = { min: new Date('1900-01-01'), max: new Date('2199-12-31'), noInvalidDate: true };
    return fc.date(range).map((date) => date.toISOString().slice(0, 10));
  }
  switch (schema.type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.double({ min, max, noNaN: true, noDefaultInfinity: true });
    case 'string':
      return pattern ? fc.stringMatching(new RegExp(pattern)) : fc.string({ unit: 'grapheme', minLength: 1 });
    case 'array':
      return fc.array(createArbitrary(schema.items), { minLength: schema.minItems, maxLength: schema.maxItems });
    case 'object':
      return createObjectArbitrary(Object.entries(schema.properties ?? {}));
    default:
      throw new Error(`No arbitrary exists for the schema ${JSON.stringify(schema)}`);
  }
}

function createObjectArbitrary(properties) {
  return fc.record(Object.fromEntries(properties.map(([name, schema]) => [name, createArbitrary(schema)])));
}

function sampleValues(arbitrary, count) {
  return fc.sample(arbitrary, { seed: SEED, numRuns: count });
}

function listEdgeValues(schema) {
  if (schema.anyOf) {
    return schema.anyOf.flatMap(listEdgeValues);
  }
  if (schema.type === 'string') {
    return isDateSchema(schema) ? [...MALFORMED_TEXTS, ...EXTREME_DATES] : MALFORMED_TEXTS;
  }
  if (schema.type === 'integer' || schema.type === 'number') {
    const limits = [schema.minimum, schema.maximum].filter((limit) => limit !== undefined);
    return [...MALFORMED_NUMBERS, ...limits, ...limits.map((limit) => limit + 1)];
  }
  if (schema.type === 'object' && schema.additionalProperties) {
    return MALFORMED_TEXTS.flatMap((text) => [{ [text]: 'a' }, { a: text }]);
  }
  return [];
}

async function listPropertyMutations({ properties }) {
  const mutations = [];
  for (const [name, schema] of Object.entries(properties)) {
    for (const { description, apply } of await listValueMutations(schema)) {
      mutations.push({
        description: `.${name}${description}`,
        apply: (value) => ({ ...value, [name]: apply(value?.[name]) }),
      });
    }
  }
  return mutations;
}

async function listItemMutations({ items, maxItems = 1000 }) {
  const [sampleItem] = await sampleValues(createArbitrary(items), 1);
  const getItem = (value) => value?.[0] ?? sampleItem;
  const lengthMutations = [0, 2, maxItems, maxItems + 1].map((length) => ({
    description: ` with ${length} equal items`,
    apply: (value) => Array(length).fill(getItem(value)),
  }));
  const itemMutations = (await listValueMutations(items)).map(({ description, apply }) => ({
    description: `[0]${description}`,
    apply: (value = []) => [apply(getItem(value)), ...value.slice(1)],
  }));
  return [...lengthMutations, ...itemMutations];
}

/** Puts `character` inside the valid text, where a pattern may let it through. */
function createInsertion(character) {
  return {
    description: ` with ${serializeJson(character)} inserted`,
    apply: (text) => String(text).slice(0, -1) + character + String(text).slice(-1),
  };
}

async function listValueMutations(schema) {
  const samples = await sampleValues(createArbitrary(schema), SAMPLE_COUNT_PER_FIELD);
  const mutations = [...new Set([...WRONG_TYPES, ...listEdgeValues(schema), ...samples])].map((value) => ({
    description: ` = ${serializeJson(value).slice(0, 60)}`,
    apply: () => value,
  }));
  for (const branch of schema.anyOf ?? [schema]) {
    if (branch.properties) {
      mutations.push(...(await listPropertyMutations(branch)));
    } else if (branch.items) {
      mutations.push(...(await listItemMutations(branch)));
    } else if (branch.type === 'string') {
      mutations.push(...['\0', '\uD800'].map(createInsertion));
    }
  }
  return mutations;
}

/**
 * Lists the changes to try on a route's valid input. Most replace one field, so that the rest passes validation.
 * The last ones replace every field but the ids.
 */
export async function listMutations(schema) {
  const properties = Object.entries(schema.properties).filter(([, property]) => !containsId(property));
  const samples =
    properties.length > 0 ? await sampleValues(createObjectArbitrary(properties), SAMPLE_COUNT_PER_ROUTE) : [];
  return [
    ...(await listPropertyMutations(schema)),
    { description: ' with a deeply nested key', apply: (input) => ({ ...input, [`a${'[a]'.repeat(900)}`]: 1 }) },
    ...samples.map((fields) => ({
      description: ` = ${serializeJson(fields)}`,
      apply: (input) => ({ ...input, ...fields }),
    })),
  ];
}
