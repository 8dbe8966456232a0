import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type TouchableProps = Omit<PressableProps, 'style'> & {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: it requires a label and shows the pressed and disabled states. */
const Touchable = ({ style, disabled, ...props }: TouchableProps) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

export default Touchable;
