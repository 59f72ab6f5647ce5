import { z } from 'zod';

/** The part of JSON Schema that inputs are generated from. */
export interface Shape {
  type?: string;
  format?: string;
  const?: unknown;
  enum?: unknown[];
  minimum?: number;
  items?: Shape;
  properties?: Record<string, Shape>;
  required?: string[];
  anyOf?: Shape[];
  oneOf?: Shape[];
}

export function shapeOf(schema: z.ZodType) {
  const shape = z.toJSONSchema(schema, {
    io: 'input',
    // A pattern on top of a date would otherwise hide that it is a date.
    override({ zodSchema, jsonSchema }) {
      if (zodSchema instanceof z.ZodISODate) jsonSchema.format = 'date';
      if (zodSchema instanceof z.ZodISODateTime) jsonSchema.format = 'date-time';
    },
  });
  return firstChoice(shape as Shape);
}

export function fieldsOf({ properties = {} }: Shape) {
  return Object.entries(properties).map(([field, shape]) => ({ field, shape: firstChoice(shape) }));
}

function firstChoice(shape: Shape): Shape {
  const [first] = shape.anyOf ?? shape.oneOf ?? [];
  return first ? firstChoice(first) : { ...shape, type: [shape.type].flat()[0] };
}
