import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, ScrollView } from 'react-native';
import { create } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

const OUTCOMES = [
  { outcome: 'succeed', label: 'Buy' },
  { outcome: 'expire', label: 'Buy, and expire in 15 seconds' },
  { outcome: 'approveLater', label: 'Approve in 5 seconds' },
  { outcome: 'stayPending', label: 'Stay pending' },
  { outcome: 'fail', label: 'Decline the payment' },
  { outcome: 'becomeUnavailable', label: 'Fail, and fail to load prices once' },
  { outcome: 'cancel', label: 'Cancel' },
] as const;

type FakeOutcome = (typeof OUTCOMES)[number]['outcome'];

interface OutcomeRequest {
  productId: string;
  resolve: (outcome: FakeOutcome) => void;
}

const useRequestStore = create<{ request: OutcomeRequest | null }>(() => ({ request: null }));

/** Opens the sheet, and resolves to the outcome that is tapped. */
export function askForOutcome(productId: string): Promise<FakeOutcome> {
  return new Promise((resolve) => useRequestStore.setState({ request: { productId, resolve } }));
}

function FakeStoreSheet({ productId, resolve }: OutcomeRequest): ReactElement {
  const styles = useStyles();

  function chooseOutcome(outcome: FakeOutcome): void {
    useRequestStore.setState({ request: null });
    resolve(outcome);
  }

  return (
    <Modal transparent aria-label="Test store" onRequestClose={() => chooseOutcome('cancel')}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.content}>
        <Card style={styles.sheet}>
          <Text role="heading" variant="subheading" color="onCard">
            Test store
          </Text>
          <Text color="onCardMuted">Nothing is charged for {productId}.</Text>
          {OUTCOMES.map(({ outcome, label }) => (
            <Button
              key={outcome}
              isCompact
              variant={outcome === 'succeed' ? 'primary' : 'secondary'}
              label={label}
              onPress={() => chooseOutcome(outcome)}
            />
          ))}
        </Card>
      </ScrollView>
    </Modal>
  );
}

/** Wraps the app, and shows the sheet over it as a store shows its payment sheet. */
export function FakeStoreHost({ children }: PropsWithChildren): ReactElement {
  const request = useRequestStore((state) => state.request);
  return (
    <>
      {children}
      {request && <FakeStoreSheet {...request} />}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xxl },
  sheet: { gap: SPACING.sm },
}));
