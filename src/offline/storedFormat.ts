import * as v from 'valibot';

/** How one kind of value is stored on the phone. */
export interface StoredFormat<Value> {
  schema: v.GenericSchema<Value>;
  /** The migration at index N converts version N + 1 to the next. Appending one raises the version. */
  migrations: readonly ((value: unknown) => unknown)[];
}

const FIRST_VERSION = 1;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.pipe(v.number(), v.integer(), v.minValue(FIRST_VERSION)),
    value: v.unknown(),
  }),
);

export function serializeValue<Value>(format: StoredFormat<Value>, value: Value): string {
  return JSON.stringify({ version: FIRST_VERSION + format.migrations.length, value });
}

/** Migrates and validates `text`, or throws. Fields that the schema does not name are kept. */
export function parseValue<Value>(
  { schema, migrations }: StoredFormat<Value>,
  text: string,
): Value {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) {
    throw new Error(`stored text is not a versioned value: length=${text.length}`);
  }
  const { version, value: storedValue } = envelope.output;
  const value = migrations
    .slice(version - FIRST_VERSION)
    .reduce((previousValue, migrate) => migrate(previousValue), storedValue);
  if (version > FIRST_VERSION + migrations.length || !v.is(schema, value)) {
    throw new Error(`stored value does not match its format: version=${version}`);
  }
  return value;
}
