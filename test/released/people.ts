import { apiAt } from '@humraah/dev-server/client/http';
import { actAs } from '@humraah/dev-server/client/person';
import contents from './contents.json';

/** Acts as someone in the first release's database, using the session that they had then. */
export async function releasedPerson(serverUrl: string, key: string) {
  const { token } = contents.people[key as keyof typeof contents.people];
  const api = apiAt(serverUrl, token);
  const [vehicle] = (await api.listVehicles()).items;
  return actAs(serverUrl, { token, user: await api.getMe(), vehicle });
}
