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
       WHERE payee_id IS NULL AND status IN ('succeeded', 'refunded')
         AND method = 'upi' AND collector_id IS NULL) AS upi_to_operator,
      (SELECT coalesce(sum(covered_paise), 0) FROM payments) AS covered,
      (SELECT coalesce(sum(wallet_balance_paise), 0) FROM users) AS wallets,
      (SELECT coalesce(sum(amount_paise), 0) FROM payouts) AS payouts,
      (SELECT coalesce(sum(amount_paise), 0) FROM payments
       WHERE is_held AND status = 'succeeded' AND method IN ('wallet', 'card')) AS held,
      -- Commission that a driver took by hand is counted when they hand it over.
      (SELECT coalesce(sum(amount_paise)
           FILTER (WHERE collector_id IS NULL OR method IN ('wallet', 'card')), 0)
         - coalesce(sum(refunded_paise), 0)
       FROM payments WHERE payee_id IS NULL AND status IN ('succeeded', 'refunded')) AS commission
    ) AS totals
    WHERE charged - refunded + upi_to_operator <> wallets + payouts + held + commission - covered`,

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
    SELECT t.id FROM taxi_trips t LEFT JOIN payments p ON p.trip_ref = t.id AND p.kind = 'fare'
    GROUP BY t.id HAVING coalesce(t.final_fare_paise, 0) <> coalesce(sum(p.amount_paise), 0)`,

  'a completed taxi trip billed the dues that its receipt shows': `
    SELECT t.id FROM taxi_trips t
    JOIN users rider ON rider.id = t.rider_id AND rider.deleted_at IS NULL
    LEFT JOIN billed_dues b ON b.trip_id = t.id LEFT JOIN payments p ON p.id = b.payment_id
    WHERE t.status = 'completed'
    GROUP BY t.id HAVING t.dues_paise <> coalesce(sum(p.amount_paise), 0)`,

  'no due is locked by a trip that ended without a fare': `
    SELECT p.id FROM payments p JOIN taxi_trips t ON t.id = p.locked_by_trip_id
    WHERE p.status = 'pending' AND t.status IN ('cancelled', 'no_driver')`,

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
    LEFT JOIN card_refunds r ON r.payment_id = p.id AND r.status <> 'failed'
    LEFT JOIN wallet_txns t ON t.payment_id = p.id AND t.user_id = p.payer_id AND t.type = 'refund'
    WHERE coalesce(r.amount_paise, 0) + coalesce(t.amount_paise, 0) > p.refunded_paise`,
};

export function findBrokenMoneyInvariants(db: Db): Promise<BrokenInvariant[]> {
  return findBroken(db, CHECKS);
}
