import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import IconLabel from './IconLabel';
import { useAnnouncement } from '../hooks/useAnnouncement';

type StatusMessageProps = {
  text: string;
  isError?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The inline result of an action, which screen readers announce. */
const StatusMessage = ({ text, isError, style }: StatusMessageProps) => {
  useAnnouncement(text);

  return (
    <View accessible role={isError ? 'alert' : 'status'} style={style}>
      <IconLabel
        icon={isError ? CircleAlert : Info}
        tone={isError ? 'error' : 'primary'}
        text={text}
      />
    </View>
  );
};

export default StatusMessage;
