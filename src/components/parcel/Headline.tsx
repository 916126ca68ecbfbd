import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useFeedback';
import { withAlpha } from '../../styles/mapColours';
import { layout } from '../../styles/theme';
import type { Icon } from '../common/icons';
import { Label } from '../common/Label';
import { Spinner } from '../common/Spinner';

export interface HeadlineText {
  /** None while waiting. */
  icon: Icon | null;
  above?: string;
  title: string;
  below?: string;
  /** What a screen reader says, where the title alone would mislead. */
  spoken?: string;
}

/** The answer at a glance, as the parcel sheet and the field banner both give it. */
export function Headline({
  icon: Glyph,
  above,
  title,
  below,
  spoken,
  ink,
  isLarge,
}: HeadlineText & { ink: string; isLarge?: boolean }) {
  useAnnouncement(spoken ?? title);
  return (
    <View style={[layout.wideRow, layout.fill]}>
      <View style={[styles.disc, { backgroundColor: withAlpha(ink, 0.16) }]}>
        {Glyph ? <Glyph size={26} color={ink} /> : <Spinner colour={ink} />}
      </View>
      <View style={layout.fill}>
        {above && (
          <Label variant="strong" colour={ink} maxFontSizeMultiplier={1.3}>
            {above}
          </Label>
        )}
        <Label variant="title" role="heading" colour={ink} style={isLarge && styles.large}>
          {title}
        </Label>
        {below && (
          <Label colour={ink} maxFontSizeMultiplier={1.3}>
            {below}
          </Label>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  large: { fontSize: 25, lineHeight: 32 },
  disc: { width: 44, height: 44, borderRadius: 22, alignItems: 'center', justifyContent: 'center' },
});
