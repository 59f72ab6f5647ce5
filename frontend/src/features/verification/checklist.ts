import type { DocType, Verification } from '@humraah/contract';

import type { Papers } from '@/api/verification';

/** A place on the checklist. An RC without a vehicle means that one has yet to be added. */
export interface Slot {
  docType: DocType;
  vehicleId?: string;
}

export function findDocument(
  { documents }: Papers,
  { docType, vehicleId }: Slot,
): Verification | undefined {
  return documents.find(
    (sent) => sent.docType === docType && sent.vehicleId === (vehicleId ?? null),
  );
}

/** What the user should do next: mend a rejected document first, then send what is missing. */
export function findNextSlot(papers: Papers): Slot | undefined {
  const vehicleIds = papers.vehicles.length > 0 ? papers.vehicles.map(({ id }) => id) : [undefined];
  const slots: Slot[] = [
    { docType: 'id' },
    { docType: 'licence' },
    ...vehicleIds.map((vehicleId): Slot => ({ docType: 'vehicle_rc', vehicleId })),
  ];
  return (
    slots.find((slot) => findDocument(papers, slot)?.status === 'rejected') ??
    slots.find((slot) => !findDocument(papers, slot))
  );
}
