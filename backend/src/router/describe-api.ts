import * as contract from '@humraah/contract';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.BaseSchema;

/** Many replies share these shapes, so each is written once and referred to by name. */
const NAMED_SHAPES = {
  Place: contract.placeSchema,
  User: contract.userSchema,
  PublicUser: contract.publicUserSchema,
  Vehicle: contract.vehicleSchema,
  Verification: contract.verificationSchema,
  TaxiTrip: contract.taxiTripSchema,
  Offer: contract.offerSchema,
  CarpoolRide: contract.rideSchema,
  MatchedRide: contract.matchedRideSchema,
  Booking: contract.bookingSchema,
  TripSummary: contract.tripSummarySchema,
  Payment: contract.paymentSchema,
  Payout: contract.payoutSchema,
  Refusal: contract.refusalSchema,
};

/** Describes the contract as an OpenAPI document. */
export function describeApi(): object {
  const paths: Record<string, Record<string, object>> = {};
  const shapes = z.registry<{ id: string }>();
  for (const [id, shape] of Object.entries(NAMED_SHAPES)) shapes.add(shape, { id });

  for (const [name, endpoint] of Object.entries<contract.Endpoint>(contract.endpoints)) {
    if (!shapes.has(endpoint.reply)) shapes.add(endpoint.reply, { id: `${name}Reply` });
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    const operation = describeOperation(name, endpoint, String(shapes.get(endpoint.reply)?.id));
    paths[path] = { ...paths[path], [endpoint.method]: operation };
  }

  const { schemas } = z.toJSONSchema(shapes, { uri: shapeUri, unrepresentable: 'any' });
  for (const schema of Object.values(schemas)) {
    delete schema.$id;
    delete schema.$schema;
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Humraah', version: '1.0.0' },
    security: [{ session: [] }],
    paths,
    components: { schemas, securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
  };
}

function describeOperation(
  operationId: string,
  endpoint: contract.Endpoint,
  replyId: string,
): object {
  const { properties = {}, required = [] } = z.toJSONSchema(endpoint.input, { io: 'input' });
  const parameters: object[] = [];
  const body = { type: 'object', properties: {}, required: [] as string[] } satisfies JsonSchema;

  for (const [name, schema] of Object.entries(properties)) {
    const isInPath = endpoint.path.split('/').includes(`:${name}`);
    if (isInPath || endpoint.method === 'get') {
      parameters.push({
        name,
        in: isInPath ? 'path' : 'query',
        required: required.includes(name),
        schema,
      });
    } else {
      Object.assign(body.properties, { [name]: schema });
      if (required.includes(name)) body.required.push(name);
    }
  }
  if (endpoint.idempotent)
    parameters.push({ name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } });
  if (endpoint.takesPhoto) {
    Object.assign(body.properties, { photo: { contentMediaType: 'image/*' } });
    body.required.push('photo');
  }

  const bodyType = endpoint.takesPhoto ? 'multipart/form-data' : 'application/json';
  return {
    operationId,
    summary: endpoint.summary,
    description: endpoint.access === 'staff' ? 'Staff only.' : undefined,
    security: endpoint.access === 'public' ? [] : undefined,
    parameters,
    requestBody:
      Object.keys(body.properties).length > 0
        ? { content: { [bodyType]: { schema: body } } }
        : undefined,
    responses: { 200: describeReply('Done', replyId), '4XX': describeReply('Refused', 'Refusal') },
  };
}

function describeReply(description: string, shapeId: string): object {
  return { description, content: { 'application/json': { schema: { $ref: shapeUri(shapeId) } } } };
}

function shapeUri(id: string): string {
  return `#/components/schemas/${id}`;
}
