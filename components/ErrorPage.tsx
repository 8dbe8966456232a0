import type { PropsWithChildren } from 'react';

import AppButton from './AppButton';
import AppText from './AppText';
import CoverIllustration from './CoverIllustration';
import SheetScreen from './SheetScreen';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLocalization } from '../hooks/useLocalization';

type ErrorPageProps = PropsWithChildren<{
  title: string;
  description: string;
  onRetry: () => void;
}>;

/** children follow the Retry button. */
const ErrorPage = ({ title, description, onRetry, children }: ErrorPageProps) => {
  const { getText } = useLocalization();
  useAnnouncement(title);

  return (
    <SheetScreen
      header={<CoverIllustration level="sensitive" />}
      footer={
        <>
          <AppButton label={getText('common.retry')} onPress={onRetry} />
          {children}
        </>
      }
    >
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText color="secondary">{description}</AppText>
    </SheetScreen>
  );
};

export default ErrorPage;
