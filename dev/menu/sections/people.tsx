import { describeFailure, showFailure } from '@humraah/frontend/src/api/describe-failure';
import { Avatar, MenuGroup, MenuRow, Notice } from '@humraah/frontend/src/components';
import { useEffect, useState, type ReactElement } from 'react';

import { listSamplePeople, signInAsSample, type SamplePerson } from '../dev-server';

export function PeopleSection({ onDone }: { onDone: () => void }): ReactElement | null {
  const [people, setPeople] = useState<SamplePerson[]>([]);
  const [failure, setFailure] = useState<unknown>();
  useEffect(() => {
    listSamplePeople().then(setPeople, setFailure);
  }, []);

  if (failure) return <Notice tone="danger" message={describeFailure(failure)} />;
  if (people.length === 0) return null;
  return (
    <MenuGroup title="Sign in as">
      {people.map(({ key, name, description }) => (
        <MenuRow
          key={key}
          leading={<Avatar name={name} size={36} />}
          label={name}
          caption={description}
          onPress={() => {
            onDone();
            signInAsSample(key).catch(showFailure);
          }}
        />
      ))}
    </MenuGroup>
  );
}
