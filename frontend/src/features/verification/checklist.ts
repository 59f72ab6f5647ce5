import {
  addIstDays,
  EXPIRY_REMINDER_DAYS,
  istDate,
  type DocType,
  type Verification,
} from '@humraah/contract';

import type { Papers } from '@/api/verification';
import { serverNow } from '@/clock/server-clock';

/**
 * A slot is one document on the checklist. A registration certificate has no `vehicleId` until a
 * vehicle is added.
 */
export interface DocumentSlot {
  docType: DocType;
  vehicleId?: string;
}

/** Returns the slot's latest document, which may be the renewal of one that is still in force. */
export function findDocument(papers: Papers, slot: DocumentSlot): Verification | undefined {
  return listCopies(papers, slot).at(-1);
}

/** Returns the last valid day of the slot's approved document, if staff recorded one. */
export function findValidUntil(papers: Papers, slot: DocumentSlot): string | null {
  return listCopies(papers, slot).find(({ status }) => status === 'approved')?.expiresOn ?? null;
}

export function hasExpired({ status, expiresOn }: Verification): boolean {
  return status === 'rejected' && expiresOn !== null;
}

export function expiresSoon({ status, expiresOn }: Verification): boolean {
  const soon = istDate(addIstDays(serverNow(), EXPIRY_REMINDER_DAYS[0]));
  return status === 'approved' && expiresOn !== null && expiresOn <= soon;
}

function listCopies({ documents }: Papers, { docType, vehicleId }: DocumentSlot): Verification[] {
  return documents.filter(
    (sent) => sent.docType === docType && sent.vehicleId === (vehicleId ?? null),
  );
}

/** Returns the document to send next: a rejected one first, and then a missing one. */
export function findNextSlot(papers: Papers): DocumentSlot | undefined {
  const vehicleIds = papers.vehicles.length > 0 ? papers.vehicles.map(({ id }) => id) : [undefined];
  const slots: DocumentSlot[] = [
    { docType: 'id' },
    { docType: 'licence' },
    ...vehicleIds.map((vehicleId): DocumentSlot => ({ docType: 'vehicle_rc', vehicleId })),
  ];
  return (
    slots.find((slot) => findDocument(papers, slot)?.status === 'rejected') ??
    slots.find((slot) => !findDocument(papers, slot))
  );
}
