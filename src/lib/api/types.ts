import type { operations, paths } from './schema';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths of the contract that have an operation for `M`. */
export type PathFor<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends object ? Path : never;
}[keyof paths];

type JsonOf<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : void;

export type ResponseOf<Operation> = Operation extends { responses: infer Responses }
  ? JsonOf<Responses[Exclude<keyof Responses, 'default'>]>
  : never;

export interface RequestOptions<Operation> {
  path?: Operation extends { parameters: { path: infer Path } } ? Path : never;
  query?: Operation extends { parameters: { query?: infer Query } } ? Query : never;
  body?: Operation extends { requestBody: infer Body } ? JsonOf<Body> : never;
  signal?: AbortSignal;
  /** Sent instead of the current session's token. */
  token?: string;
}

/** The query parameters of an operation. */
export type QueryOf<Id extends keyof operations> = NonNullable<
  operations[Id]['parameters']['query']
>;

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export interface UploadOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}
