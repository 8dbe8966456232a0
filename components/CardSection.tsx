import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import Card from './Card';
import SectionHeading from './SectionHeading';
import { defineThemedStyles } from '../theme/themeContext';

type CardSectionProps = PropsWithChildren<{ title: string }>;

/** A heading above a card whose children are separated by dividers. */
const CardSection = ({ title, children }: CardSectionProps) => {
  const styles = useStyles();

  return (
    <View>
      <SectionHeading title={title} />
      <Card>
        {Children.toArray(children).map((child, index) => (
          <View key={index} style={index > 0 && styles.divided}>
            {child}
          </View>
        ))}
      </Card>
    </View>
  );
};

const useStyles = defineThemedStyles((palette) => ({
  divided: { borderTopWidth: 1, borderTopColor: palette.outline },
}));

export default CardSection;
