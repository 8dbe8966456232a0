import { useEffect, useState } from 'react';

import { createBrowserServices, type BrowserServices } from './createBrowserServices';
import DevelopmentFrame from './DevelopmentFrame';
import App from '../../App';

const BrowserApp = () => {
  const [services, setServices] = useState<BrowserServices | null>(null);

  useEffect(() => {
    void createBrowserServices(new URLSearchParams(window.location.search)).then(setServices);
  }, []);

  return (
    services && (
      <DevelopmentFrame fakes={services} emitResume={services.system.emitResume}>
        <App services={services} />
      </DevelopmentFrame>
    )
  );
};

export default BrowserApp;
