import { useState } from 'react';

import AppButton from '../../components/AppButton';
import DeleteDataDialog from '../../components/DeleteDataDialog';
import ErrorPage from '../../components/ErrorPage';
import { useActions } from '../../hooks/useAppState';
import { useLocalization } from '../../hooks/useLocalization';

type DatabaseErrorScreenProps = { status: 'unreadable' | 'newerSchema' };

const DatabaseErrorScreen = ({ status }: DatabaseErrorScreenProps) => {
  const { reloadDatabase, resetDatabase } = useActions();
  const { getText } = useLocalization();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <ErrorPage
      title={getText('databaseError.title')}
      description={getText(`databaseError.${status}`)}
      onRetry={() => void reloadDatabase()}
    >
      <AppButton
        isCompact
        variant="text"
        label={getText('databaseError.reset')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteDataDialog onConfirm={resetDatabase} onDismiss={() => setIsDialogOpen(false)} />
      )}
    </ErrorPage>
  );
};

export default DatabaseErrorScreen;
