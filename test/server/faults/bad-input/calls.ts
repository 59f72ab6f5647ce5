import {
  clientEvents,
  endpoints,
  type CallOptions,
  type ClientEventName,
  type Endpoint,
  type EndpointName,
} from '@humraah/contract';
import type { Person } from '@humraah/dev-server/client/person';
import type { z } from 'zod';
import { asUpload } from '../../harness';
import type { Input } from './inputs';

export interface Call {
  name: EndpointName | ClientEventName;
  schema: z.ZodType;
  changesThings: boolean;
  /** The input as it travels: a path, a query and a form carry only text. */
  encode(input: Input): Input;
  send(caller: Person, input: Input): Promise<unknown>;
}

function toEndpointCall(name: EndpointName): Call {
  const { input: schema, method, path, takesPhoto }: Endpoint = endpoints[name];
  const isText = (field: string) => method === 'get' || takesPhoto || path.includes(`:${field}`);
  return {
    name,
    schema,
    changesThings: method !== 'get',
    encode: (input) =>
      Object.fromEntries(
        Object.entries(input).map(([field, value]) => [
          field,
          isText(field) ? toText(value) : value,
        ]),
      ),
    send(caller, input) {
      const call = caller[name] as (input: Input, options: CallOptions) => Promise<unknown>;
      return call(input, takesPhoto ? asUpload() : {});
    },
  };
}

function toText(value: unknown) {
  return typeof value === 'string' ? Buffer.from(value).toString() : JSON.stringify(value);
}

function toEventCall(name: ClientEventName): Call {
  return {
    name,
    schema: clientEvents[name],
    changesThings: true,
    encode: (input) => input,
    send: (caller, input) => caller.emit(name, input as never),
  };
}

/** Every endpoint and socket event of the contract. */
export const CALLS = [
  ...(Object.keys(endpoints) as EndpointName[]).map(toEndpointCall),
  ...(Object.keys(clientEvents) as ClientEventName[]).map(toEventCall),
];
