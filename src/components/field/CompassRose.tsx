import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type StoreApi, useStore } from 'zustand';
import { useTheme } from '../../styles/theme';
import { useDiscStyles } from '../common/IconButton';

/** Points north. With no heading there is no compass. */
export function CompassRose({ heading }: { heading: StoreApi<number | null> }) {
  const { t } = useTranslation();
  const { danger, outline, text } = useTheme();
  const styles = useDiscStyles();
  const degrees = useStore(heading);
  if (degrees === null) {
    return null;
  }
  return (
    <View
      role="img"
      aria-label={t('field.compass', { degrees: Math.round(degrees) })}
      style={[styles.disc, styles.floating]}
    >
      <View style={{ transform: [{ rotate: `${-degrees}deg` }] }}>
        <Svg width={44} height={44} viewBox="0 0 44 44">
          <Path
            d="M19.5 10V4l5 6V4"
            stroke={text}
            strokeWidth={1.5}
            strokeLinejoin="round"
            fill="none"
          />
          <Path d="M22 12l5 13H17z" fill={danger} />
          <Path d="M22 38l5-13H17z" fill={outline} />
        </Svg>
      </View>
    </View>
  );
}
