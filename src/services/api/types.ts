import type { components, paths } from './generated/schema';

/** A schema of the server's OpenAPI file, by name: `Schema<'Order'>`. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that accept `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type ParameterOptions<Op> = Op extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type BodyOptions<Op> = Op extends { requestBody: { content: { 'application/json': infer Body } } }
  ? { body: Body }
  : Op extends { requestBody?: never }
    ? { body?: never }
    : Op extends { requestBody?: { content: { 'application/json': infer Body } } }
      ? { body?: Body }
      : never;

type RequestOptions<Op> = ParameterOptions<Op> &
  BodyOptions<Op> & { signal?: AbortSignal; timeoutMs?: number };

/** The options argument is optional only when the operation has no required input. */
export type RequestArguments<Method extends HttpMethod, Path extends keyof paths> =
  Record<never, never> extends RequestOptions<Operation<Method, Path>>
    ? [options?: RequestOptions<Operation<Method, Path>>]
    : [options: RequestOptions<Operation<Method, Path>>];

type ResponseContent<Response> = Response extends { content: infer Content }
  ? Content[keyof Content]
  : void;

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? ResponseContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;
