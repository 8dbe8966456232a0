import AppButton from './AppButton';
import AppDialog from './AppDialog';
import AppText from './AppText';
import { useLocalization } from '../hooks/useLocalization';

type DeleteDataDialogProps = {
  onConfirm: () => Promise<void>;
  onDismiss: () => void;
};

const DeleteDataDialog = ({ onConfirm, onDismiss }: DeleteDataDialogProps) => {
  const { getText } = useLocalization();

  const handleConfirm = () => {
    onDismiss();
    void onConfirm();
  };

  return (
    <AppDialog
      title={getText('deleteData.title')}
      onDismiss={onDismiss}
      confirmButton={
        <AppButton
          isCompact
          variant="destructive"
          label={getText('deleteData.confirm')}
          onPress={handleConfirm}
        />
      }
    >
      <AppText color="secondary">{getText('deleteData.description')}</AppText>
    </AppDialog>
  );
};

export default DeleteDataDialog;
