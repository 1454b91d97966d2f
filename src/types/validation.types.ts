/** `error` is written for the user and names the cause. */
export type ParseResult<Value> = { value: Value; error?: undefined } | { value?: undefined; error: string };

export type FieldErrors<Field extends string> = Partial<Record<Field, string>>;
