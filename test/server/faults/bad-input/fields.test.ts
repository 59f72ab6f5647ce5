import { inspect } from 'node:util';
import { Refused } from '@humraah/dev-server/client/http';
import { expect, it, vi } from 'vitest';
import { resetServer, server } from '../../harness';
import { CALLS, type Call } from './calls';
import { goodValue, listSpoilers, spoil, type Input } from './inputs';
import { setUpScene } from './scenes';
import { fieldsOf, shapeOf } from './shape';

/** Our own fault, or a refusal that came before the input was looked at. */
const NO_VERDICT = ['server_error', 'signed_out', 'staff_only', 'too_many_requests'];

const callsWithInput = CALLS.filter(({ schema }) => fieldsOf(shapeOf(schema)).length > 0);

async function setUp({ name, schema }: Call) {
  await resetServer();
  const [caller, fields] = await setUpScene(name);
  return { caller, good: { ...(goodValue(shapeOf(schema)) as Input), ...fields } };
}

async function answerTo(sending: Promise<unknown>) {
  try {
    await sending;
    return 'accepted';
  } catch (error) {
    if (error instanceof Refused) return error.code;
    throw error;
  }
}

/** Spoils one field at a time. The good input goes last, to show that the rest got that far. */
async function findWrongAnswers(call: Call) {
  const shape = shapeOf(call.schema);
  const wrong: string[] = [];
  let { caller, good } = await setUp(call);

  for (const spoiler of listSpoilers(shape)) {
    const input = call.encode(spoil(shape, good, spoiler) as Input);
    const answer = await answerTo(call.send(caller, input));
    const slippedThrough = answer === 'accepted' && !call.schema.safeParse(input).success;
    if (slippedThrough || NO_VERDICT.includes(answer)) {
      wrong.push(`${answer}: ${spoiler.path.join('.')} = ${inspect(spoiler.value).slice(0, 200)}`);
    }
    if (answer === 'accepted' && call.changesThings) ({ caller, good } = await setUp(call));
  }

  const answer = await answerTo(call.send(caller, call.encode(good)));
  return answer === 'accepted' ? wrong : [...wrong, `${answer}: the good input (see scenes.ts)`];
}

it.each(callsWithInput)('$name meets bad values with a refusal, never a fault', async (call) => {
  const logError = vi.spyOn(server.ctx.log, 'error');

  expect(await findWrongAnswers(call)).toEqual([]);
  expect(logError).not.toHaveBeenCalled();
});
