import type { operations } from './generated/schema';

export type * from './generated/schema';

/** The query parameters of an operation, by its operationId. */
export type QueryParams<Operation extends keyof operations> = NonNullable<
  operations[Operation]['parameters']['query']
>;

export type Page<Item> = { items: Item[]; nextCursor: string | null };
