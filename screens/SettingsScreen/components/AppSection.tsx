import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Languages from 'lucide-react-native/icons/languages';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';

import LanguageDialog from './LanguageDialog';
import PreferenceLink from './PreferenceLink';
import CardSection from '../../../components/CardSection';
import { useActions, useAppState } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';
import { selectSubscriptionStatus } from '../../../store/selectors';
import type { Navigation } from '../../../types/navigation';

const AppSection = () => {
  const navigation = useNavigation<Navigation>();
  const language = useAppState((state) => state.settings.language);
  const subscriptionStatus = useAppState(selectSubscriptionStatus);
  const { manageSubscription } = useActions();
  const { getText } = useLocalization();
  const [isLanguageDialogOpen, setIsLanguageDialogOpen] = useState(false);

  return (
    <>
      <CardSection title={getText('settings.appSection')}>
        <PreferenceLink
          icon={Languages}
          label={getText('language.title')}
          value={getText(`language.${language}`)}
          onPress={() => setIsLanguageDialogOpen(true)}
        />
        <PreferenceLink
          icon={Sparkles}
          label={getText('subscription.title')}
          value={getText(`subscription.${subscriptionStatus}`)}
          onPress={() => navigation.navigate('Paywall')}
        />
        <PreferenceLink
          icon={ExternalLink}
          label={getText('subscription.manage')}
          onPress={() => void manageSubscription()}
        />
      </CardSection>
      {isLanguageDialogOpen && <LanguageDialog onDismiss={() => setIsLanguageDialogOpen(false)} />}
    </>
  );
};

export default AppSection;
