import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApp } from '../../context/AppContext';
import { useConnection } from '../../hooks/useDevice';
import { useAnnouncement, useSaveGuard } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import type { Download } from '../../services/areas/downloadQueue';
import { layout, themed } from '../../styles/theme';
import { Button } from '../common/Button';
import { Label } from '../common/Label';

export function DownloadProgress({
  download: { areaId, stage, percent, mayUseMobileData },
}: {
  download: Download;
}) {
  const { t } = useTranslation();
  const { downloads } = useApp();
  const styles = useStyles();
  const format = useFormat();
  const guard = useSaveGuard();
  const connection = useConnection();

  const waitingFor = {
    offline: 'waitingForConnection',
    metered: mayUseMobileData ? 'waiting' : 'waitingForWifi',
    wifi: 'waiting',
  } as const;
  const step = stage === 'waiting' ? waitingFor[connection] : stage;
  const label = t(`areas.stages.${step}`);
  useAnnouncement(label);

  return (
    <>
      <View style={layout.row}>
        <Label variant="smallStrong" style={layout.fill}>
          {label}
        </Label>
        {percent > 0 && (
          <Label variant="small" quiet>
            {format.percent(percent)}
          </Label>
        )}
      </View>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      {step === 'waitingForWifi' && (
        <Button label={t('areas.allowMobile')} onPress={() => downloads.allowMobileData(areaId)} />
      )}
      <Button
        kind="secondary"
        label={t('areas.cancel')}
        onPress={() => guard(downloads.cancel(areaId))}
      />
    </>
  );
}

const useStyles = themed(theme => ({
  track: {
    height: 8,
    borderRadius: 4,
    marginBottom: 6,
    backgroundColor: theme.border,
    overflow: 'hidden',
  },
  done: { height: 8, borderRadius: 4, backgroundColor: theme.accent },
}));
