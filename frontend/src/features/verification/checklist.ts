import type { DocType, Verification } from '@humraah/contract';

import type { Papers } from '@/api/verification';

/**
 * A slot is one document on the checklist. A registration certificate has no `vehicleId` until a
 * vehicle is added.
 */
export interface DocumentSlot {
  docType: DocType;
  vehicleId?: string;
}

export function findDocument(
  { documents }: Papers,
  { docType, vehicleId }: DocumentSlot,
): Verification | undefined {
  return documents.find(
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
