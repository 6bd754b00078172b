import { once } from 'es-toolkit/function';
import { z } from 'zod';

/**
 * Returns a type guard that is several times as fast as `schema.safeParse`.
 * It compiles `schema` on its first call, which keeps that cost out of launch.
 */
export function createValidator<Schema extends z.ZodType>(schema: Schema) {
  const getCompiledSchema = once(() => z.compile(schema));
  return (value: unknown): value is z.input<Schema> =>
    getCompiledSchema().validate(value);
}
