import { launchApp, see, tap, type aUser } from '../harness';

type Person = Awaited<ReturnType<typeof aUser>>;

export async function openProfileAs(person: Person) {
  await launchApp({ signedInAs: person });
  await tap('Profile');
  await see(person.user.name);
}
