export const swap = {
  title: 'Save %{amount} with a carpool seat',
  take: 'Swap to 1 seat · %{price}',
  instant: 'Payment: %{method}. Your taxi is cancelled for free once the seat is booked.',
  byRequest: 'Payment: %{method}. Your taxi stays booked until the host accepts.',
  done: 'Your seat is confirmed, and the taxi is cancelled',
  waiting: {
    title: 'Your seat isn’t confirmed yet',
    body: 'We’ll cancel this taxi once it is. If it isn’t confirmed in time (%{time}), you go by taxi.',
    open: 'See the request',
  },
  taxiStays: 'Your taxi is still booked.',
  seatStaysUntil: 'Your seat stays booked until your bank approves the new one.',
  taxiStaysUntil: 'Your taxi stays booked until this seat is confirmed.',
  openTaxi: 'See the taxi',
  wayBack: {
    title: 'Driving back?',
    body: 'Offer your empty seats as a carpool, and earn on the way back too.',
    open: 'Offer the way back',
  },
};
