import dayjs from 'dayjs';
import Constants from 'expo-constants';
import { formatIncompletePhoneNumber } from 'libphonenumber-js/min';
import type { ReactNode } from 'react';
import { FactLine } from '@/components/patterns/fact-line';
import { Page } from '@/components/patterns/page';
import { ScrollBody } from '@/components/patterns/scroll-body';
import { DeleteAccountButton } from '@/components/settings/delete-account-button';
import { ExportButton } from '@/components/settings/export-button';
import { SignOutButton } from '@/components/settings/sign-out-button';
import { SyncDetails } from '@/components/sync/sync-details';
import { Choices } from '@/components/ui/choices';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { useSession, useUser } from '@/providers/session';

const UNITS = [
  { value: 'mm', label: 'mm' },
  { value: 'inch', label: 'inch' },
] as const;

export default function SettingsScreen(): ReactNode {
  const { setDefaultUnit } = useSession();
  const { phone, createdAt, defaultUnit } = useUser();
  return (
    <Page title="Settings">
      <ScrollBody>
        <Panel title="Default unit">
          <Choices
            label="Default unit"
            options={UNITS}
            value={defaultUnit}
            onChange={(unit) => void setDefaultUnit(unit)}
          />
          <Text tone="quiet">New calculations start in this unit, on all your phones.</Text>
        </Panel>
        <Panel title="Account">
          <FactLine label="Mobile number">{formatIncompletePhoneNumber(phone)}</FactLine>
          <FactLine label="Joined">{dayjs(createdAt).format('D MMM YYYY')}</FactLine>
          <SignOutButton />
        </Panel>
        <Panel title="Sync">
          <SyncDetails />
        </Panel>
        <Panel title="Your data">
          <Text tone="quiet">
            Only you can see your calculations and materials. The export puts them all in one JSON file.
          </Text>
          <ExportButton />
          <DeleteAccountButton />
        </Panel>
        <Text variant="small" className="text-center">
          Billetwise {Constants.expoConfig?.version}
        </Text>
      </ScrollBody>
    </Page>
  );
}
