import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AreaStatus } from '../../offline/areas';
import { radius, space, useTheme } from '../../styles/theme';
import {
  CircleCheckIcon,
  CloudDownloadIcon,
  RefreshCwIcon,
  TriangleAlertIcon,
} from '../common/icons';
import { Label } from '../common/Label';

const LOOKS = {
  queued: [CloudDownloadIcon, 'accent'],
  downloading: [CloudDownloadIcon, 'accent'],
  ready: [CircleCheckIcon, 'accent'],
  stale: [RefreshCwIcon, 'warning'],
  failed: [TriangleAlertIcon, 'danger'],
} as const;

export function AreaStatusTag({ status }: { status: AreaStatus }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const [Glyph, tone] = LOOKS[status];
  return (
    <View style={[styles.tag, { backgroundColor: theme[`${tone}Wash`] }]}>
      <Glyph size={14} color={theme[tone]} />
      <Label variant="smallStrong" colour={theme[tone]}>
        {t(`areas.status.${status}`)}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.half,
    paddingLeft: space.s,
    paddingRight: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
