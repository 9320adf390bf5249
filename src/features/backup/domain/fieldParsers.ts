// A yup object schema for each record takes seconds on a large file, so these
// parsers apply the same rules to each field directly.
import { ValidationError, type Schema } from 'yup';
import { isJsonObject } from './valueRules';

/** Returns the normalised value, or undefined if `value` is not valid in `record`. */
export type FieldParser<Value> = (
  value: unknown,
  record: Record<string, unknown>,
) => Value | undefined;

export type RecordSchema<Entity> = {
  [Key in keyof Entity]: FieldParser<Entity[Key]>;
};

export class InvalidFieldError extends Error {
  /** `field` is empty when the record itself is not an object. */
  constructor(readonly field: string) {
    super(`Invalid field value: field=${field}`);
  }
}

/** Returns the fields that `schema` names, or throws an InvalidFieldError. */
export function parseRecord<Entity>(
  schema: RecordSchema<Entity>,
  record: unknown,
  fieldPrefix = '',
): Entity {
  if (!isJsonObject(record)) {
    throw new InvalidFieldError('');
  }
  const entity: Partial<Entity> = {};
  for (const key in schema) {
    entity[key] = schema[key](record[key], record);
    if (entity[key] === undefined) {
      throw new InvalidFieldError(fieldPrefix + key);
    }
  }
  return entity as Entity;
}

export function acceptIf<Value>(
  isValid: (value: unknown) => value is Value,
): FieldParser<Value> {
  return value => (isValid(value) ? value : undefined);
}

export function acceptOneOf<Value>(
  allowedValues: readonly Value[],
): FieldParser<Value> {
  return value => allowedValues.find(allowedValue => allowedValue === value);
}

/** Applies the schema of a form's text field. */
export function acceptText(schema: Schema<string>): FieldParser<string> {
  return value => {
    try {
      return schema.validateSync(value);
    } catch (error) {
      if (ValidationError.isError(error)) {
        return undefined;
      }
      throw error;
    }
  };
}

export function allowNull<Value>(
  parse: FieldParser<Value>,
): FieldParser<Value | null> {
  return (value, record) => (value === null ? null : parse(value, record));
}

/** Adds a rule that relates the parsed value to the record's earlier fields. */
export function requireThat<Value>(
  parse: FieldParser<Value>,
  isConsistent: (value: Value, record: Record<string, unknown>) => boolean,
): FieldParser<Value> {
  return (value, record) => {
    const parsedValue = parse(value, record);
    return parsedValue !== undefined && isConsistent(parsedValue, record)
      ? parsedValue
      : undefined;
  };
}
