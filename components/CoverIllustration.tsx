import { useWindowDimensions, View } from 'react-native';

import LevelIllustration from './LevelIllustration';
import { SPACING } from '../theme/metrics';
import type { Level } from '../types/cycle';

/** The height that Welcome's text and button need below the illustration. */
const SHEET_HEIGHT = 510;
const MIN_HEIGHT = 160;
const MAX_HEIGHT = 380;

type CoverIllustrationProps = { level: Level };

const CoverIllustration = ({ level }: CoverIllustrationProps) => {
  const availableHeight = useWindowDimensions().height - SHEET_HEIGHT;
  const height = Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, availableHeight));

  return (
    <View style={{ height }}>
      <LevelIllustration
        level={level}
        motifSize={0.88 * (height - SPACING.xxxl)}
        motifAlignment="center"
      />
    </View>
  );
};

export default CoverIllustration;
