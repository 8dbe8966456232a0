import { Defs, LinearGradient, Stop } from 'react-native-svg';

type VerticalGradientProps = { id: string; topColor: string; bottomColor: string };

/** Defines an SVG fill that shapes refer to as `url(#id)`. */
const VerticalGradient = ({ id, topColor, bottomColor }: VerticalGradientProps) => (
  <Defs>
    <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
      <Stop offset="0" stopColor={topColor} />
      <Stop offset="1" stopColor={bottomColor} />
    </LinearGradient>
  </Defs>
);

export default VerticalGradient;
