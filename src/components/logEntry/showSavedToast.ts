import { translate } from '@/i18n';
import { playTapHaptic } from '@/lib/haptics';
import type { Undo } from '@/lib/logs/logActions';
import { showToast } from '@/lib/toastStore';

export function showSavedToast(message: string, undo: Undo): void {
  playTapHaptic();
  showToast({ message, action: { label: translate('common.undo'), onPress: undo } });
}
