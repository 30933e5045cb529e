import type { components, paths } from '@/api/schema';

export type Schemas = components['schemas'];

export interface FakeUser {
  password: string;
  records: Schemas['AccountRecords'];
}

export interface FakeRequest<Body> {
  body: Body;
  query: Record<string, string | undefined>;
  users: FakeUser[];
  /** Returns the owner of the bearer token, or refuses the request with 401. */
  requireUser: () => FakeUser;
}

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

type RouteHandler<Operation> = Operation extends {
  requestBody?: infer Request;
  responses: infer Responses;
}
  ? (
      request: FakeRequest<JsonContent<Request>>,
    ) => JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

/** Handlers by method and path, with the request and response types of the OpenAPI file. */
export type FakeRoutes = {
  [Path in keyof paths as `GET ${Path}`]?: RouteHandler<paths[Path]['get']>;
} & {
  [Path in keyof paths as `POST ${Path}`]?: RouteHandler<paths[Path]['post']>;
};
