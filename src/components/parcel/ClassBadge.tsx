import { StyleSheet, View } from 'react-native';
import type { Ground } from '../../lib/track';
import { CLASS_COLOURS } from '../../styles/mapColours';
import { WHITE } from '../../styles/theme';
import {
  CircleQuestionMarkIcon,
  DropletsIcon,
  FenceIcon,
  FootprintsIcon,
  HouseIcon,
  type Icon,
  LandmarkIcon,
  SignpostBigIcon,
  TrainTrackIcon,
} from '../common/icons';

export const CLASS_ICONS: Record<Ground, Icon> = {
  road: FootprintsIcon,
  livestock: SignpostBigIcon,
  roadnet: TrainTrackIcon,
  water: DropletsIcon,
  private: FenceIcon,
  otherPublic: LandmarkIcon,
  urban: HouseIcon,
  unclassified: CircleQuestionMarkIcon,
  unknown: CircleQuestionMarkIcon,
};

export function ClassBadge({ ground, size = 32 }: { ground: Ground; size?: number }) {
  const Glyph = CLASS_ICONS[ground];
  return (
    <View
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: CLASS_COLOURS[ground].deep,
        },
      ]}
    >
      <Glyph size={size * 0.56} color={WHITE} />
    </View>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });
