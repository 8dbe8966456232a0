import type { CSSProperties, PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';

import { LIGHT_PALETTE } from '../../theme/palettes';
import type { Fakes } from '../fakes';
import { listBillingSwitches, listDeviceSwitches, type Switches } from '../switches';
import { isWindowFramed } from './phoneWindow';
import { SCENARIOS } from './scenarios';

const SCENARIO_SWITCHES: Switches = {
  'saved in this browser': () => window.location.assign('/'),
  ...Object.fromEntries(
    Object.keys(SCENARIOS).map((name) => [name, () => window.location.assign(`?scenario=${name}`)]),
  ),
};

const SwitchGroup = ({ title, switches }: { title: string; switches: Switches }) => (
  <section>
    <h4>{title}</h4>
    {Object.entries(switches).map(([label, onClick]) => (
      <button key={label} onClick={onClick} style={styles.button}>
        {label}
      </button>
    ))}
  </section>
);

type DevelopmentFrameProps = PropsWithChildren<{ fakes: Fakes; emitResume: () => void }>;

/** In a wide window, shows the app at phone size beside the scenarios and the fakes' switches. */
const DevelopmentFrame = ({ fakes, emitResume, children }: DevelopmentFrameProps) => {
  const { width, height } = useWindowDimensions();
  const isFramed = isWindowFramed();

  return (
    <div style={isFramed ? styles.page : styles.fill}>
      <div style={isFramed ? { ...styles.phone, width, height } : styles.fill}>{children}</div>
      {isFramed && (
        <aside style={styles.sidebar}>
          <SwitchGroup title="Scenarios" switches={SCENARIO_SWITCHES} />
          <SwitchGroup title="Billing" switches={listBillingSwitches(fakes.billing, emitResume)} />
          <SwitchGroup title="Device" switches={listDeviceSwitches(fakes, emitResume)} />
        </aside>
      )}
    </div>
  );
};

const styles = {
  fill: { display: 'flex', flex: 1, minWidth: 0 },
  page: {
    display: 'flex',
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 40,
    background: LIGHT_PALETTE.outline,
  },
  phone: {
    display: 'flex',
    maxHeight: '96vh',
    overflow: 'hidden',
    borderRadius: 32,
  },
  sidebar: {
    width: 360,
    maxHeight: '96vh',
    overflow: 'auto',
    fontFamily: 'sans-serif',
    color: LIGHT_PALETTE.text,
  },
  button: {
    margin: 2,
    padding: '6px 10px',
    border: 0,
    borderRadius: 14,
    background: LIGHT_PALETTE.card,
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;

export default DevelopmentFrame;
