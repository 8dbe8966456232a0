import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import Shapes from 'lucide-react-native/icons/shapes';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Type from 'lucide-react-native/icons/type';

import Topic from './components/Topic';
import CardSection from '../../components/CardSection';
import Footnote from '../../components/Footnote';
import PanelScreen from '../../components/PanelScreen';
import { useDevice } from '../../hooks/useAppState';
import { useLocalization } from '../../hooks/useLocalization';

const AboutScreen = () => {
  const { appVersion } = useDevice();
  const { getText } = useLocalization();

  return (
    <PanelScreen title={getText('about.title')}>
      <CardSection title={getText('about.privacySection')}>
        <Topic icon={Smartphone} titleKey="about.storage" textKey="about.storageText" />
        <Topic icon={ShieldCheck} titleKey="about.network" textKey="about.networkText" />
        <Topic icon={CalendarDays} titleKey="about.calendar" textKey="about.calendarText" />
        <Topic icon={HeartPulse} titleKey="settings.healthConnect" textKey="about.healthText" />
        <Topic icon={Bell} titleKey="reminder.channel" textKey="about.remindersText" />
      </CardSection>
      <CardSection title={getText('about.healthSection')}>
        <Topic icon={Info} titleKey="about.disclaimer" textKey="disclaimer.full" />
        <Topic icon={Stethoscope} titleKey="about.doctor" textKey="about.doctorText" />
        <Topic
          icon={TriangleAlert}
          tone="warning"
          titleKey="about.urgent"
          textKey="about.urgentText"
        />
        <Topic
          icon={Siren}
          tone="warning"
          titleKey="about.emergency"
          textKey="about.emergencyText"
        />
      </CardSection>
      <CardSection title={getText('about.creditsSection')}>
        <Topic icon={Type} titleKey="about.fonts" textKey="about.fontsText" />
        <Topic icon={Shapes} titleKey="about.icons" textKey="about.iconsText" />
      </CardSection>
      <Footnote text={getText('about.version', { version: appVersion })} />
    </PanelScreen>
  );
};

export default AboutScreen;
