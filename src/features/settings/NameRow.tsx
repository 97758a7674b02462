import { useState } from 'react';

import { accountApi } from '../../api/accountApi';
import { getErrorMessage } from '../../api/errors';
import { useGetCatalogQuery } from '../../api/generated';
import { RenameDialog, ValueRow } from '../../components';
import { useIsOffline } from '../../store/hooks';

export function NameRow({ displayName }: { displayName: string }) {
  const isOffline = useIsOffline();
  const maxNameLength = useGetCatalogQuery().data?.maxDisplayNameLength;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [updateAccount, { isLoading, error, reset }] =
    accountApi.useUpdateAccountMutation();

  async function saveName(name: string) {
    const result = await updateAccount({
      accountUpdate: { displayName: name },
    });
    if (!result.error) {
      setIsDialogOpen(false);
    }
  }

  return (
    <>
      <ValueRow
        label="Name"
        value={displayName}
        detail={isOffline ? 'Connect to change it' : undefined}
        accessibilityLabel={`Name, ${displayName}`}
        disabled={isOffline}
        onPress={() => {
          reset();
          setIsDialogOpen(true);
        }}
      />
      <RenameDialog
        isOpen={isDialogOpen}
        title="Change your name"
        label="Name or nickname"
        initialValue={displayName}
        maxCharacterCount={maxNameLength}
        isBusy={isLoading}
        error={error && getErrorMessage(error)}
        onSubmit={saveName}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
