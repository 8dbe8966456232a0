import ErrorPage from '../../components/ErrorPage';
import { useLocalization } from '../../hooks/useLocalization';

type UnexpectedErrorScreenProps = { onRetry: () => void };

const UnexpectedErrorScreen = ({ onRetry }: UnexpectedErrorScreenProps) => {
  const { getText } = useLocalization();

  return (
    <ErrorPage
      title={getText('unexpectedError.title')}
      description={getText('unexpectedError.description')}
      onRetry={onRetry}
    />
  );
};

export default UnexpectedErrorScreen;
