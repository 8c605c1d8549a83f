// Shorthand for the JSON Schemas that validate each route's body and shape its reply.
export const boolean = { type: 'boolean' };
export const text = (maxLength) => ({ type: 'string', ...(maxLength && { maxLength }) });
export const integer = (minimum, maximum) => ({ type: 'integer', minimum, maximum });
export const oneOf = (values) => ({ type: 'string', enum: values });
export const list = (items, limits) => ({ type: 'array', items, ...limits });
export const orNull = (schema) => ({ ...schema, type: [schema.type, 'null'] });
export const withDefault = (schema, value) => ({ ...schema, default: value });

/** An object with these keys and no others. */
export const object = (required, optional) => ({
  type: 'object',
  properties: { ...required, ...optional },
  required: Object.keys(required),
  additionalProperties: false,
});

/** `{}` or no body at all. */
export const noBody = orNull(object({}));

export const isoTime = (ms) => new Date(ms).toISOString();
