import {
  docTypeSchema,
  type DocType,
  type Verification,
  type VerificationStatus,
} from '@humraah/contract';
import type { Tx } from '../../dao/db';
import { getUser } from '../../dao/user-dao';
import { setVehicleStatus } from '../../dao/vehicle-dao';
import { listDocumentsOf, saveVerifiedState } from '../../dao/verification-dao';

type Sent = Pick<Verification, 'docType' | 'status'>;

const BEST_FIRST = ['approved', 'pending', 'rejected'] as const;
/** A new name sends the ID back for review. A driver works on while it waits there. */
const NEEDED_TO_STAY_APPROVED: DocType[] = ['licence', 'vehicle_rc'];

/** Brings a user's status, badge and vehicles into line with their documents. */
export async function refreshVerification(tx: Tx, userId: string): Promise<VerificationStatus> {
  const documents = await listDocumentsOf(tx, userId);
  for (const vehicleId of new Set(documents.flatMap((sent) => sent.vehicleId ?? []))) {
    const copies = documents.filter((sent) => sent.vehicleId === vehicleId);
    await setVehicleStatus(tx, vehicleId, bestStatus(copies, 'vehicle_rc'));
  }
  const wasApproved = (await getUser(tx, userId)).verificationStatus === 'approved';
  const idStatus = bestStatus(documents, 'id');
  const needed =
    wasApproved && idStatus === 'pending' ? NEEDED_TO_STAY_APPROVED : docTypeSchema.options;
  const verificationStatus = overallStatus(documents, needed);
  const idVerified = idStatus === 'approved';
  await saveVerifiedState(tx, { id: userId, verificationStatus, idVerified });
  return verificationStatus;
}

function overallStatus(documents: Sent[], needed: DocType[]): VerificationStatus {
  const statuses = needed.map((docType) => bestStatus(documents, docType));
  if (statuses.includes('rejected')) return 'rejected';
  if (statuses.includes('pending')) return 'pending';
  return statuses.includes('none') ? 'none' : 'approved';
}

/** There is an RC for each vehicle, and one approved vehicle is enough. */
function bestStatus(documents: Sent[], docType: DocType): VerificationStatus {
  const statuses = documents.filter((sent) => sent.docType === docType).map(({ status }) => status);
  return BEST_FIRST.find((status) => statuses.includes(status)) ?? 'none';
}
