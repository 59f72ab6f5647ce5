import { StackActions, useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';

import type { Papers } from '@/api/verification';
import { Button, Row } from '@/components';
import { findDocument, type DocumentSlot } from '@/features/verification/checklist';
import { t } from '@/i18n';
import { lacksVehicle, useOpenSlot } from '../use-open-slot';

export function NextDocumentButton({
  papers,
  slot,
}: {
  papers: Papers;
  slot: DocumentSlot;
}): ReactElement {
  const open = useOpenSlot(slot);
  if (lacksVehicle(slot))
    return <Button label={t('verification.vehicle.addFirst')} onPress={open} />;

  const verb = findDocument(papers, slot) ? 'sendAgain' : 'photograph';
  return <Button icon={Camera} label={t(`verification.${verb}.${slot.docType}`)} onPress={open} />;
}

/** Each button replaces the finished checklist in the stack, so that going back skips it. */
export function StartEarningButtons(): ReactElement {
  const navigation = useNavigation();
  return (
    <Row gap="md">
      <Button
        grow
        variant="secondary"
        label={t('profile.menu.drive')}
        onPress={() => navigation.dispatch(StackActions.popTo('DriverConsole'))}
      />
      <Button
        grow
        label={t('verification.offerRide')}
        onPress={() => navigation.dispatch(StackActions.popTo('OfferRide'))}
      />
    </Row>
  );
}
