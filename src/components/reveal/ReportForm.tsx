import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { InlineError } from '@/components/ui/InlineError';
import { SheetBody } from '@/components/ui/SheetBody';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import { useReportPortrait } from '@/hooks/useWeekPortraits';
import { translate } from '@/i18n';
import { describeError } from '@/lib/api/errors';
import type { Portrait, ReportReason } from '@/lib/api/generated';
import { showToast } from '@/lib/toastStore';

const REASONS: readonly ReportReason[] = ['offensive', 'not_me', 'distorted', 'other'];

interface ReportFormProps {
  portraits: Portrait[];
  initialPortrait: Portrait;
  onClose: () => void;
}

export function ReportForm({ portraits, initialPortrait, onClose }: ReportFormProps): ReactElement {
  const styles = useStyles();
  const [portraitId, setPortraitId] = useState(initialPortrait.id);
  const [reason, setReason] = useState<ReportReason>();
  const { mutate: sendReport, isPending, error } = useReportPortrait(portraitId);

  function handleSent(): void {
    showToast({ message: translate('reveal.report.sent') });
    onClose();
  }

  return (
    <SheetBody
      title={translate('reveal.report.open')}
      onClose={onClose}
      footer={
        <>
          {error && <InlineError message={describeError(error)} />}
          <Button
            variant="primary"
            label={translate('reveal.report.send')}
            isDisabled={!reason}
            isLoading={isPending}
            onPress={() => reason && sendReport(reason, { onSuccess: handleSent })}
          />
        </>
      }
    >
      {portraits.length > 1 && (
        <View
          role="radiogroup"
          aria-label={translate('reveal.report.portrait')}
          style={styles.chips}
        >
          {portraits.map(({ id, variant }) => (
            <Touchable
              key={id}
              role="radio"
              aria-checked={id === portraitId}
              style={[styles.chip, id === portraitId && styles.selectedChip]}
              onPress={() => setPortraitId(id)}
            >
              <Text variant="bodyStrong" color={id === portraitId ? 'onButton' : 'onCard'}>
                {translate(`variants.${variant}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
      <View role="radiogroup" aria-label={translate('reveal.report.reason')}>
        {REASONS.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === reason}
            style={styles.reason}
            onPress={() => setReason(option)}
          >
            <Icon
              icon={option === reason ? CircleCheck : Circle}
              color={option === reason ? 'button' : 'onCardMuted'}
              size={22}
            />
            <Text variant="lead" color="onCard" style={styles.reasonLabel}>
              {translate(`reveal.report.reasons.${option}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </SheetBody>
  );
}

const useStyles = createStyleHook((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.inset,
  },
  selectedChip: { backgroundColor: colors.button },
  reason: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  reasonLabel: { flex: 1 },
}));
