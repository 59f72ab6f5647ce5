import { MenuGroup, MenuRow, showToast } from '@humraah/frontend/src/components';
import { device } from '@humraah/frontend/src/device/current';
import { TEST_CARDS } from '@humraah/test/fakes/card-tokenizer';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';

export function CardsSection({ onDone }: { onDone: () => void }): ReactElement {
  async function copy(number: string): Promise<void> {
    await device().links.copy(number);
    onDone();
    showToast('Copied. Any future expiry and any CVV go with it.', { kind: 'success' });
  }

  return (
    <MenuGroup title="Test cards">
      {TEST_CARDS.map(({ number, outcome }) => (
        <MenuRow
          key={number}
          icon={CreditCard}
          tone="info"
          label={number}
          caption={outcome}
          value="Copy"
          onPress={() => void copy(number)}
        />
      ))}
    </MenuGroup>
  );
}
