import { endpoints, type EndpointName, type InputOf, type ReplyOf } from './endpoints';
import type { Endpoint } from './endpoints/endpoint';

export interface CallOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
  /**
   * Only callers in Node use this. A phone's photo is not a `Blob`, so the app calls `attachPhoto`.
   */
  photo?: Blob;
  onUploadProgress?: (event: { progress?: number }) => void;
}

/** This request can be handed straight to axios. */
export interface ApiRequest extends Pick<CallOptions, 'signal' | 'onUploadProgress'> {
  method: Endpoint['method'];
  url: string;
  headers: Record<string, string>;
  params?: object;
  data?: object;
}

type Call<Input, Reply> =
  Record<string, never> extends Input
    ? (input?: Input, options?: CallOptions) => Promise<Reply>
    : (input: Input, options?: CallOptions) => Promise<Reply>;

export type Api = { [Name in EndpointName]: Call<InputOf<Name>, ReplyOf<Name>> };

/** Builds one typed function for each endpoint, such as `api.cancelTaxiTrip({ id, reason })`. */
export function createApi(
  send: (request: ApiRequest, endpoint: Endpoint, name: EndpointName) => Promise<unknown>,
): Api {
  const calls = Object.entries(endpoints).map(([name, endpoint]) => [
    name,
    (input: object = {}, options: CallOptions = {}): Promise<unknown> =>
      send(toRequest(endpoint, input, options), endpoint, name as EndpointName),
  ]);
  return Object.fromEntries(calls) as Api;
}

function toRequest(endpoint: Endpoint, input: object, options: CallOptions): ApiRequest {
  const { idempotencyKey, photo, ...transfer } = options;
  const fields: Record<string, unknown> = { ...input };
  const url = endpoint.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = encodeURIComponent(String(fields[name]));
    delete fields[name];
    return value;
  });

  const request: ApiRequest = { ...transfer, method: endpoint.method, url, headers: {} };
  if (idempotencyKey) request.headers['Idempotency-Key'] = idempotencyKey;
  if (endpoint.method === 'get') return { ...request, params: fields };

  request.data = fields;
  return photo ? attachPhoto(request, (form, field) => form.append(field, photo)) : request;
}

/** Turns a request into a multipart form, to which `appendPhoto` adds the file. */
export function attachPhoto(
  request: ApiRequest,
  appendPhoto: (form: FormData, field: string) => void,
): ApiRequest {
  const form = new FormData();
  for (const [name, value] of Object.entries(request.data ?? {})) {
    if (value !== undefined) form.append(name, String(value));
  }
  appendPhoto(form, 'photo');
  // Without this header, axios on Android labels the form as URL-encoded and the upload fails.
  const headers = { ...request.headers, 'Content-Type': 'multipart/form-data' };
  return { ...request, headers, data: form };
}
