import type { Db } from './db';
import { findBroken, type BrokenInvariant, type Checks } from './find-broken';

const CHECKS: Checks = {
  'a balance is the sum of its transactions': `
    SELECT u.id, u.wallet_balance_paise, t.sum_paise FROM users u
    LEFT JOIN (
      SELECT user_id, sum(amount_paise) AS sum_paise, sum(withdrawable_change_paise) AS earned_paise
      FROM wallet_txns GROUP BY user_id
    ) AS t ON t.user_id = u.id
    WHERE u.wallet_balance_paise <> coalesce(t.sum_paise, 0)
      OR u.withdrawable_paise <> coalesce(t.earned_paise, 0)`,

  'each transaction continues from the one before': `
    SELECT id FROM (
      SELECT id, balance_after_paise,
        sum(amount_paise) OVER (PARTITION BY user_id ORDER BY seq) AS running_paise
      FROM wallet_txns
    ) AS t WHERE balance_after_paise <> running_paise`,

  'the money that came in is in wallets, payouts, held seats or commission': `
    SELECT * FROM (SELECT
      (SELECT coalesce(sum(amount_paise), 0) FROM card_charges WHERE status = 'succeeded') AS charged,
      (SELECT coalesce(sum(amount_paise), 0) FROM card_refunds WHERE status <> 'failed') AS refunded,
      (SELECT coalesce(sum(amount_paise), 0) FROM payments
       WHERE (payee_id IS NULL OR kind = 'topup') AND status IN ('succeeded', 'refunded')
         AND method = 'upi' AND collector_id IS NULL) AS upi_to_operator,
      (SELECT coalesce(sum(covered_paise), 0) FROM payments) AS covered,
      (SELECT coalesce(sum(wallet_balance_paise), 0) FROM users) AS wallets,
      (SELECT coalesce(sum(amount_paise), 0) FROM payouts) AS payouts,
      (SELECT coalesce(sum(amount_paise), 0) FROM payments
       WHERE id IN (SELECT payment_id FROM returned_debts WHERE is_passed_on)) AS passed_on,
      (SELECT coalesce(sum(amount_paise), 0) FROM payments
       WHERE is_held AND status = 'succeeded' AND method IN ('wallet', 'card')) AS held,
      (SELECT coalesce(sum(deferred_paise), 0) FROM earning_holds) AS deferred,
      -- Commission that a driver took by hand is counted when they hand it over.
      (SELECT coalesce(sum(amount_paise)
           FILTER (WHERE collector_id IS NULL OR method IN ('wallet', 'card')), 0)
         - coalesce(sum(refunded_paise), 0)
       FROM payments WHERE payee_id IS NULL AND status IN ('succeeded', 'refunded')) AS commission
    ) AS totals
    WHERE charged - refunded + upi_to_operator
      <> wallets + payouts + held + deferred + commission - covered - passed_on`,

  'no UPI reference has been credited twice': `
    SELECT t.reference FROM upi_top_ups t JOIN payments p ON p.id = t.payment_id
    WHERE p.status = 'succeeded' GROUP BY t.reference HAVING count(*) > 1`,

  'a card charge that has not failed adds up to its payments': `
    SELECT c.id FROM card_charges c LEFT JOIN payments p ON p.charge_id = c.id
    WHERE c.status <> 'failed'
    GROUP BY c.id HAVING c.amount_paise <> coalesce(sum(p.amount_paise), 0)`,

  'a payment is paid by card exactly when its charge succeeded': `
    SELECT p.id FROM payments p LEFT JOIN card_charges c ON c.id = p.charge_id
    WHERE (p.method = 'card' AND p.status IN ('succeeded', 'refunded'))
      <> (c.status IS NOT DISTINCT FROM 'succeeded')`,

  // A fare or seat that staff waived, or that went with a deleted account, is a failed payment.
  'a completed taxi trip’s fare payments add up to its fare': `
    SELECT t.id FROM taxi_trips t
    LEFT JOIN payments p
      ON p.trip_ref = t.id AND p.kind = 'fare' AND p.remedy IS DISTINCT FROM 'corrected'
    GROUP BY t.id HAVING coalesce(t.final_fare_paise, 0) <> coalesce(sum(p.amount_paise), 0)`,

  'tolls pass from the rider to the driver of a completed taxi trip': `
    SELECT p.id FROM payments p LEFT JOIN taxi_trips t ON t.id = p.trip_ref
    WHERE p.kind = 'tolls'
      AND (t.status, t.rider_id, t.driver_id) IS DISTINCT FROM ('completed', p.payer_id, p.payee_id)`,

  // A receipt holds its trip's own charges, plus the dues that it collected, less what a later trip
  // collected of it. The bills are the trips' own payments, and the other debts on those receipts.
  'a rider’s receipts add up to what they were billed': `
    WITH charges AS (
      SELECT p.payer_id, p.amount_paise, own.rider_id AS own_rider_id,
        p.collector_id IS NOT NULL AS is_carried_over, later.rider_id AS later_rider_id
      FROM payments p
      LEFT JOIN taxi_trips own ON own.id = p.trip_ref
        AND p.kind IN ('fare', 'tolls', 'cancellation_fee')
      LEFT JOIN taxi_trips later ON later.id = p.locked_by_trip_id
        AND later.status = 'completed' AND later.driver_id = p.collector_id
      WHERE p.remedy IS DISTINCT FROM 'corrected'
    )
    SELECT rider_id, sum(receipt_paise) AS receipts_paise, sum(billed_paise) AS billed_paise
    FROM (
      SELECT rider_id, coalesce(final_fare_paise, (cancellation ->> 'feePaise')::int, 0), 0
      FROM taxi_trips
      UNION ALL
      SELECT payer_id, amount_paise, 0 FROM payments WHERE kind = 'tolls'
      UNION ALL
      SELECT later_rider_id, amount_paise, 0 FROM charges WHERE later_rider_id IS NOT NULL
      UNION ALL
      SELECT own_rider_id, -amount_paise, 0 FROM charges
      WHERE own_rider_id IS NOT NULL AND is_carried_over
      UNION ALL
      SELECT payer_id, 0, amount_paise FROM charges
      WHERE own_rider_id IS NOT NULL OR later_rider_id IS NOT NULL
    ) AS lines (rider_id, receipt_paise, billed_paise)
    GROUP BY rider_id HAVING sum(receipt_paise) <> sum(billed_paise)`,

  'a due that its payer says they paid is not being collected, and someone has to answer': `
    SELECT id FROM payments
    WHERE status = 'pending' AND marked_by = payer_id AND NOT (
      is_due AND collector_id IS NULL AND charge_id IS NULL
      AND CASE WHEN payee_id IS NULL THEN method = 'upi' ELSE claim_ends_at IS NOT NULL END
    )`,

  'every objection has an open case': `
    SELECT p.id FROM payments p
    WHERE p.status = 'pending' AND p.claim_status = 'objected'
      AND NOT EXISTS (SELECT FROM reports WHERE payment_id = p.id AND answered_at IS NULL)`,

  'a completed booking was billed its amount': `
    SELECT b.id FROM bookings b LEFT JOIN payments p ON p.trip_ref = b.id AND p.kind = 'seat'
    WHERE b.status = 'completed'
    GROUP BY b.id HAVING b.amount_paise <> coalesce(sum(p.amount_paise), 0)`,

  'nothing is held for a booking that has ended': `
    SELECT p.id FROM payments p JOIN bookings b ON b.id = p.trip_ref
    WHERE p.is_held AND p.status IN ('pending', 'succeeded')
      AND b.status NOT IN ('requested', 'confirmed')`,

  'no refund exceeds its payment': `
    SELECT p.id FROM payments p
    LEFT JOIN card_refunds r ON r.payment_id = p.id AND r.status <> 'failed' AND NOT r.is_return
    LEFT JOIN wallet_txns t ON t.payment_id = p.id AND t.user_id = p.payer_id AND t.type = 'refund'
    WHERE coalesce(r.amount_paise, 0) + coalesce(t.amount_paise, 0) > p.refunded_paise`,

  'card money that has left a wallet unspent has gone back to its card, or to staff': `
    SELECT p.id FROM payments p
    LEFT JOIN (
      SELECT payment_id, amount_paise FROM card_refunds WHERE is_return AND status <> 'failed'
      UNION ALL
      SELECT payment_id, amount_paise FROM payouts WHERE cause = 'card_refused'
    ) AS r ON r.payment_id = p.id
    WHERE p.method = 'card' AND p.kind <> 'repayment'
    GROUP BY p.id HAVING p.returned_paise <> coalesce(sum(r.amount_paise), 0)`,

  // A payee returns cash and UPI by a repayment to the payer. The first release's staff refunds
  // have no remedy, and came by a repayment that was paid, or that the operator advanced at the
  // upgrade. What a wallet cannot take becomes a payout, or returns to a card.
  'a refunded payment has reached its payer in full': `
    WITH card_returns AS MATERIALIZED (
      SELECT c.payer_id, r.amount_paise, r.created_at
      FROM card_refunds r JOIN card_charges c ON c.id = r.charge_id
      WHERE r.is_return AND r.status <> 'failed'
    )
    SELECT p.id FROM payments p
    WHERE p.status = 'refunded' AND p.kind <> 'commission' AND p.refunded_paise >
      (SELECT coalesce(sum(amount_paise), 0) FROM card_refunds
       WHERE payment_id = p.id AND status <> 'failed' AND NOT is_return)
      + (SELECT coalesce(sum(r.amount_paise), 0) FROM card_returns r
         WHERE r.payer_id = p.payer_id AND r.created_at >= p.created_at)
      + (SELECT coalesce(sum(amount_paise), 0) FROM wallet_txns
         WHERE payment_id = p.id AND user_id = p.payer_id AND type = 'refund')
      + (SELECT coalesce(sum(amount_paise), 0) FROM payments
         WHERE trip_ref = p.trip_ref AND kind = 'repayment' AND payee_id = p.payer_id
           AND (p.refunded_to IN ('cash', 'upi') OR (p.remedy IS NULL AND status = 'succeeded')))
      + CASE WHEN p.remedy IS NULL THEN p.covered_paise ELSE 0 END
      + (SELECT coalesce(sum(amount_paise), 0) FROM payouts
         WHERE user_id = p.payer_id AND cause <> 'withdrawal' AND created_at >= p.created_at)`,
};

export function findBrokenMoneyInvariants(db: Db): Promise<BrokenInvariant[]> {
  return findBroken(db, CHECKS);
}
