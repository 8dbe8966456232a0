import AppSection from './components/AppSection';
import DeleteDataCard from './components/DeleteDataCard';
import ForecastSection from './components/ForecastSection';
import PrivacySection from './components/PrivacySection';
import PanelScreen from '../../components/PanelScreen';
import { useLocalization } from '../../hooks/useLocalization';

const SettingsScreen = () => {
  const { getText } = useLocalization();

  return (
    <PanelScreen title={getText('settings.title')}>
      <ForecastSection />
      <AppSection />
      <PrivacySection />
      <DeleteDataCard />
    </PanelScreen>
  );
};

export default SettingsScreen;
