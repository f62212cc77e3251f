/** A failure in one line, without the values that PostgreSQL puts in an error's other fields. */
export function causeOf(error: unknown): string {
  if (error instanceof AggregateError) return causeOf(error.errors[0]);
  return (error instanceof Error ? error.message : String(error)).replace(/\n.*/s, '');
}
