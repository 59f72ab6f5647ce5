import type { DocType, Verification } from '@humraah/contract';
import type { DueRow } from '../sweep/deadline';
import type { Db, Tx } from './db';
import type { UserRow } from './user-dao';

export interface DocumentRow extends Omit<Verification, 'imageUrl' | 'createdAt'> {
  seq: number;
  photoId: string;
  /** An approved document's owner is reminded at this time, or the document expires. */
  expiryCheckAt: Date | null;
  createdAt: Date;
}

export type Decision = Pick<
  DocumentRow,
  'status' | 'reason' | 'reviewedBy' | 'expiresOn' | 'expiryCheckAt'
>;

export function insertDocument(
  tx: Tx,
  document: Pick<DocumentRow, 'userId' | 'docType' | 'vehicleId' | 'photoId'> & {
    expiresOn?: string | null;
  },
  now: Date,
): Promise<DocumentRow> {
  return tx.one(
    `INSERT INTO verifications (user_id, doc_type, vehicle_id, photo_id, expires_on, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING *`,
    [
      document.userId,
      document.docType,
      document.vehicleId,
      document.photoId,
      document.expiresOn,
      now,
    ],
  );
}

export function findDocument(db: Db, id: string): Promise<DocumentRow | undefined> {
  return db.row('SELECT * FROM verifications WHERE id = $1', [id]);
}

/** A user's row is the lock on all their documents and vehicles. */
export async function lockDocument(tx: Tx, id: string): Promise<DocumentRow | undefined> {
  await tx.run(
    `SELECT FROM users WHERE id = (SELECT user_id FROM verifications WHERE id = $1)
     FOR NO KEY UPDATE`,
    [id],
  );
  return findDocument(tx, id);
}

export function listDocumentsOf(db: Db, userId: string): Promise<DocumentRow[]> {
  return db.rows('SELECT * FROM verifications WHERE user_id = $1 ORDER BY seq', [userId]);
}

const TO_REVIEW = {
  pending: "status = 'pending'",
  undated: "status = 'approved' AND doc_type <> 'id' AND expires_on IS NULL",
};

export function listPendingDocumentsAfter(
  db: Db,
  staffId: string,
  afterSeq: number,
  limit: number,
  { which, ownerId }: { which: keyof typeof TO_REVIEW; ownerId?: string },
): Promise<DocumentRow[]> {
  return db.rows(
    `SELECT * FROM verifications
     WHERE ${TO_REVIEW[which]} AND user_id <> $1 AND seq > $2
       AND ($4::uuid IS NULL OR user_id = $4)
     ORDER BY seq LIMIT $3`,
    [staffId, afterSeq, limit, ownerId],
  );
}

export async function saveDecision(tx: Tx, id: string, decision: Decision): Promise<void> {
  await tx.run(
    `UPDATE verifications
     SET status = $2, reason = $3, reviewed_by = $4, expires_on = $5, expiry_check_at = $6
     WHERE id = $1`,
    [
      id,
      decision.status,
      decision.reason,
      decision.reviewedBy,
      decision.expiresOn,
      decision.expiryCheckAt,
    ],
  );
}

/** Each gets a new id, so that a verifier who has the old case open cannot approve it. */
export async function requeueDocuments(
  tx: Tx,
  userId: string,
  docTypes: DocType[],
  now: Date,
): Promise<void> {
  await tx.run(
    `UPDATE verifications
     SET id = DEFAULT, seq = DEFAULT, status = 'pending', reviewed_by = NULL, created_at = $3
     WHERE user_id = $1 AND doc_type = ANY($2) AND status <> 'rejected'`,
    [userId, docTypes, now],
  );
}

/** Deletes a vehicle's RC and returns it, if one was sent. Its photo stays. */
export function deleteRcOf(tx: Tx, vehicleId: string): Promise<DocumentRow | undefined> {
  return tx.row('DELETE FROM verifications WHERE vehicle_id = $1 RETURNING *', [vehicleId]);
}

export async function saveVerifiedState(
  tx: Tx,
  { id, verificationStatus, idVerified }: Pick<UserRow, 'id' | 'verificationStatus' | 'idVerified'>,
): Promise<void> {
  await tx.run('UPDATE users SET verification_status = $2, id_verified = $3 WHERE id = $1', [
    id,
    verificationStatus,
    idVerified,
  ]);
}

/** The row is not locked, because the lock order puts its owner's trips first. */
export function findDueExpiryCheck(
  db: Db,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT id, expiry_check_at AS due_at FROM verifications
     WHERE status = 'approved' AND expiry_check_at <= $1 AND id <> ALL($2)
     ORDER BY expiry_check_at LIMIT 1`,
    [now, skipIds],
  );
}
