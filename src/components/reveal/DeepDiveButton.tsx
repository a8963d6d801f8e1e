import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { translate } from '@/i18n';

interface DeepDiveButtonProps {
  weekId: string;
  style?: StyleProp<ViewStyle>;
}

export function DeepDiveButton({ weekId, style }: DeepDiveButtonProps): ReactElement {
  return (
    <Button
      isCompact
      variant="panel"
      label={translate('reveal.deepDive')}
      icon={ChartColumn}
      style={style}
      onPress={() => router.push(`/deep-dive/${weekId}`)}
    />
  );
}
