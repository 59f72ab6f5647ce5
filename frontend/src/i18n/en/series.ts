export const series = {
  repeats: 'Repeats: %{days}',
  until: 'Last ride: %{when}',
  ending: {
    title: 'Keep your rides to %{place} going',
    body: '%{days}. Last ride: %{when}.',
    extend: { one: 'Add %{count} more week', other: 'Add %{count} more weeks' },
    extended: 'Your rides now run until %{date}',
  },
  onlyThis: 'Only this ride',
  following: { one: 'This and the next ride', other: 'This and the following %{count} rides' },
  edit: {
    title: 'Which rides should change?',
    hint: 'Rides in this direction get the same changes. One with bookings keeps its route, time and price.',
    unchanged: {
      one: 'Saved. The ride on %{first} has bookings, so it stays as it was.',
      other:
        'Saved. %{count} rides from %{first} to %{last} have bookings, so they stay as they were.',
    },
  },
  cancel: {
    withReturns: 'Return rides are included',
    booked: {
      one: 'The later rides have %{count} booking. We’ll tell that passenger, and refund them in full.',
      other:
        'The later rides have %{count} bookings. We’ll tell those passengers, and refund them in full.',
    },
    confirm: 'Yes, cancel %{count} rides',
    done: 'Your rides are cancelled',
  },
  requests: {
    title: '%{name} wants to join %{count} rides',
    hint: 'Tap a day to leave it out of your answer.',
    accept: 'Accept %{count}',
    reject: 'Reject %{count}',
    accepted: {
      one: '%{name} is joining %{count} ride',
      other: '%{name} is joining %{count} rides',
    },
    someFailed:
      'Booked: %{accepted} of %{count}. The rest were withdrawn, had no seat left or couldn’t be paid for.',
    rejected: 'Requests rejected',
  },
  regulars: {
    title: 'Regulars',
    about: 'Their requests are accepted without asking you.',
    mark: 'Mark %{name} as a regular',
    markHint: 'Accept all their requests without asking me, starting now',
    remove: 'Remove',
    removeNamed: 'Remove %{name} from regulars',
    emptyTitle: 'No regulars yet',
    emptyBody: 'Tap a passenger on one of your rides to mark them as a regular.',
  },
};
