import {
  formatRupees,
  isSamePlace,
  type Place,
  type StopChange,
  type TaxiTrip,
} from '@humraah/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Route from 'lucide-react-native/icons/route';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { Notice, Row, Tag } from '@/components';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';
import { describeBookedWait } from './booked-wait';

/** Goes under a trip's stops, and says whom it is for, where it waits and how its route changed. */
export function TripNotes({ trip }: { trip: TaxiTrip }): ReactElement {
  const { guest, stopChanges } = trip;
  const wait = describeBookedWait(trip);
  return (
    <>
      {guest || wait ? (
        <Row wrap>
          {guest && (
            <Tag
              tone="seats"
              icon={UserRound}
              label={t('taxiOptions.guest.for', { name: guest.name })}
            />
          )}
          {wait ? <Tag tone="info" icon={Hourglass} label={wait} /> : null}
        </Row>
      ) : null}
      {stopChanges.map((change, idx) => (
        <Notice
          key={idx}
          tone="neutral"
          icon={Route}
          title={t('stopChanges.note.title', { time: formatTime(change.at) })}
          message={describeStopChange(change)}
        />
      ))}
    </>
  );
}

export function describeStopChange(change: StopChange): string {
  const estimate = t('stopChanges.note.estimate', {
    from: formatRupees(change.previousEstimatePaise),
    to: formatRupees(change.fareEstimatePaise),
  });
  return [...listDifferences(change), estimate].join(' ');
}

function listDifferences({ previousStops, stops }: StopChange): string[] {
  const [from, to] = [previousStops.at(-1), stops.at(-1)];
  const added = nameStopsMissingFrom(previousStops, stops);
  const removed = nameStopsMissingFrom(stops, previousStops);

  const sentences: string[] = [];
  if (from && to && !isSamePlace(from, to)) {
    sentences.push(t('stopChanges.note.dropOff', { from: from.label, to: to.label }));
  }
  if (added) sentences.push(t('stopChanges.note.added', { places: added }));
  if (removed) sentences.push(t('stopChanges.note.removed', { places: removed }));
  return sentences.length > 0 ? sentences : [t('stopChanges.note.reordered')];
}

/** Names the stops on the way of one route that another route does not go to. */
function nameStopsMissingFrom(other: Place[], route: Place[]): string {
  return route
    .slice(1, -1)
    .filter((stop) => !other.slice(1).some((each) => isSamePlace(stop, each)))
    .map(({ label }) => label)
    .join(', ');
}
