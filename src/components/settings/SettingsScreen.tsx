import Constants from 'expo-constants';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useExportLogs } from '@/hooks/useExportLogs';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useUser';
import { translate } from '@/i18n';
import { openLegalPage } from '@/lib/legalPages';

import { ConsentRow } from './ConsentRow';
import { DeleteAccountRow } from './DeleteAccountRow';
import { DeletePortraitsRow } from './DeletePortraitsRow';
import { PhotoRow } from './PhotoRow';
import { PlanCard } from './PlanCard';
import { RemindersSection } from './RemindersSection';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { SignOutRow } from './SignOutRow';
import { TargetsSection } from './TargetsSection';

export function SettingsScreen(): ReactElement {
  const { apiUrl } = useServices();
  const { email } = useUser();
  const isOnline = useIsOnline();
  const { exportLogs, isExporting } = useExportLogs();
  const version = Constants.expoConfig?.version;

  return (
    <Screen hasTabBar>
      <ScreenHeader eyebrow={email} title={translate('settings.title')} />
      {!isOnline && <Notice icon={CloudOff} message={translate('settings.offline')} />}
      <PlanCard />
      <TargetsSection />
      <SettingsGroup title={translate('settings.portraits.section')}>
        <ConsentRow />
        <PhotoRow />
        <DeletePortraitsRow />
      </SettingsGroup>
      <RemindersSection />
      <SettingsGroup title={translate('settings.data.section')}>
        <SettingsRow
          icon={Download}
          label={translate('settings.data.export')}
          value={translate('settings.data.exportFormat')}
          isBusy={isExporting}
          onPress={exportLogs}
        />
        <DeleteAccountRow />
      </SettingsGroup>
      <SettingsGroup title={translate('settings.generalSection')}>
        <SettingsRow
          icon={FileText}
          label={translate('common.terms')}
          onPress={() => openLegalPage(apiUrl, 'terms')}
        />
        <SettingsRow
          icon={ShieldCheck}
          label={translate('common.privacy')}
          onPress={() => openLegalPage(apiUrl, 'privacy')}
        />
        <SignOutRow />
      </SettingsGroup>
      {version && (
        <Text variant="caption" color="onBackgroundMuted" isCentered>
          {translate('settings.version', { version })}
        </Text>
      )}
    </Screen>
  );
}
