-- Up Migration

-- A ride has a row here while more alerts wait to be checked against it than one transaction takes.
CREATE TABLE alert_rounds (
  ride_id uuid PRIMARY KEY REFERENCES carpool_rides,
  -- Alerts for fewer seats than this already fitted the ride, and are left out.
  min_seats integer NOT NULL,
  -- Alerts are checked in the order of their users, and those up to this one are done.
  after_user_id uuid NOT NULL,
  due_at timestamptz NOT NULL
);

-- Search marks the rides that a passenger has booked or was rejected from.
CREATE INDEX blocking_bookings ON bookings (passenger_id)
  WHERE ended_at IS NULL OR reason = 'host_rejected';
