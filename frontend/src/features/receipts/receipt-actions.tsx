import { businessNoteSchema, type BusinessTag } from '@humraah/contract';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { useAction } from '@/api/use-action';
import { Button, MenuGroup, MenuRow, SwitchRow } from '@/components';
import { NoteSheet } from '@/features/server-data/note-sheet';
import { t } from '@/i18n';
import { makeStyles } from '@/theme';
import { CompanyRow } from './company-row';
import { useShareFile } from './use-share-file';

interface ReceiptActionsProps {
  /** This is a taxi trip or a booking that has been billed. */
  trip: { id: string; business: BusinessTag | null };
}

/** Lets a traveller tag a trip as business, and share its receipt. */
export function ReceiptActions({ trip: { id, business } }: ReceiptActionsProps): ReactElement {
  const styles = useStyles();
  const tag = useAction(api.tagTrip);
  // A note comes back if the switch is turned off by mistake and then on again.
  const [removedTag, setRemovedTag] = useState<BusinessTag | null>(null);

  function setIsBusiness(isBusiness: boolean): void {
    if (business) setRemovedTag(business);
    tag.mutate({ tripRef: id, business: isBusiness ? (removedTag ?? { note: '' }) : null });
  }

  return (
    <>
      <MenuGroup>
        <SwitchRow
          icon={Briefcase}
          tone="info"
          label={t('receipts.businessTrip')}
          value={(tag.isPending ? tag.variables.business : business) !== null}
          disabled={tag.isPending}
          onChange={setIsBusiness}
          style={styles.switch}
        />
        {business && <NoteRow tripRef={id} note={business.note} />}
        {business && <CompanyRow />}
      </MenuGroup>
      <ShareReceiptButton tripRef={id} />
    </>
  );
}

export function ShareReceiptButton({ tripRef }: { tripRef: string }): ReactElement {
  const share = useShareFile(api.getReceipt);
  return (
    <Button
      variant="secondary"
      icon={ReceiptText}
      label={t('receipts.share')}
      loading={share.isPending}
      onPress={() => share.mutate({ tripRef })}
    />
  );
}

function NoteRow({ tripRef, note }: { tripRef: string; note: string }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <MenuRow
        icon={StickyNote}
        tone="neutral"
        label={t('receipts.note.title')}
        caption={note || t('receipts.note.none')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <NoteSheet
          title={t('receipts.note.title')}
          subtitle={t('receipts.note.hint')}
          field={{ label: t('receipts.note.label') }}
          schema={businessNoteSchema}
          savedText={note}
          confirmLabel={t('common.save')}
          send={(text) => api.tagTrip({ tripRef, business: { note: text } })}
          doneMessage={t('receipts.note.saved')}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  switch: { paddingLeft: spacing.lg, paddingRight: spacing.lg, paddingVertical: spacing.md },
}));
