import { useState } from 'react';

import { useDeleteAccount } from '../../data/account-actions';
import { getErrorMessage } from '../../data/api-error';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { NavBar } from '../../ui/nav-bar';
import { Notice } from '../../ui/notice';
import { Panel } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { ExportRow } from './export-row';

export function DeleteAccountScreen() {
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      header={<NavBar title="Delete my data" fallbackHref="/settings" />}
      footer={
        <>
          {deleteAccount.isError && (
            <Notice kind="failed" text={getErrorMessage(deleteAccount.error)} />
          )}
          <Button label="Delete my account" isDestructive onPress={() => setIsConfirming(true)} />
        </>
      }
    >
      <Text variant="title">Everything goes</Text>
      <Text>
        This removes your account with its profile, readings, photos, chat, people and homes, from
        our server and from this device. Your other devices clear themselves when they next connect.
      </Text>
      <Notice
        title="A subscription keeps renewing"
        text="Deleting your account doesn’t cancel it. If you have one, cancel it first, under “Manage subscription” in Settings."
      />
      <Section title="Keep a copy first">
        <Panel isFlush>
          <ExportRow />
        </Panel>
      </Section>
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title="Delete for good?"
        message="This can’t be undone."
        confirmLabel="Delete everything"
        isBusy={deleteAccount.isPending}
        onConfirm={() => deleteAccount.mutate(undefined, { onError: () => setIsConfirming(false) })}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
