import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import DeleteDataDialog from '../../../components/DeleteDataDialog';
import InfoRow from '../../../components/InfoRow';
import Touchable from '../../../components/Touchable';
import { useActions } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';
import { SPACING } from '../../../theme/metrics';

const DeleteDataCard = () => {
  const { deleteAllData } = useActions();
  const label = useLocalization().getText('deleteData.action');
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <Card style={styles.card}>
      <Touchable aria-label={label} onPress={() => setIsDialogOpen(true)}>
        <InfoRow isDense icon={Trash} tone="error" title={label} />
      </Touchable>
      {isDialogOpen && (
        <DeleteDataDialog onConfirm={deleteAllData} onDismiss={() => setIsDialogOpen(false)} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm },
});

export default DeleteDataCard;
