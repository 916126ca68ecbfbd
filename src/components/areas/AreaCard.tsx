import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../context/AppContext';
import { useDownloadOf } from '../../hooks/useAreas';
import { useSaveGuard } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { provinceOf } from '../../lib/provinces';
import type { Area } from '../../offline/areas';
import { layout, space } from '../../styles/theme';
import { ActionCard, type CardAction } from '../common/ActionCard';
import { Callout } from '../common/Callout';
import { DeleteDialog } from '../common/DeleteDialog';
import { RefreshCwIcon, TrashIcon } from '../common/icons';
import { Label } from '../common/Label';
import { AreaStatusTag } from './AreaStatusTag';
import { DownloadProgress } from './DownloadProgress';
import { useMobileDataConsent } from './useMobileDataConsent';

export const AreaCard = memo(({ area, onShow }: { area: Area; onShow(area: Area): void }) => {
  const { t } = useTranslation();
  const { downloads } = useApp();
  const format = useFormat();
  const guard = useSaveGuard();
  const download = useDownloadOf(area.id);
  const [isDeleting, setDeleting] = useState(false);
  const restart = useMobileDataConsent(allowed => guard(downloads.restart(area.id, allowed)));
  const { name, failure, downloadedAt } = area;

  const zoom = area.copy ? area.imageryZoom : area.wantedZoom;
  const bytes = area.bytes + area.draftBytes;
  const contents = [
    provinceOf(area.municipalityCode)?.name,
    zoom ? t('areas.withImagery', { zoom }) : t('areas.parcelsOnly'),
  ];
  const figures = [bytes > 0 && format.bytes(bytes), downloadedAt && format.date(downloadedAt)];

  const refresh: CardAction = {
    kind: 'secondary',
    icon: RefreshCwIcon,
    label: t('areas.refresh'),
    onPress: restart.begin,
  };
  const remove: CardAction = {
    kind: 'danger',
    icon: TrashIcon,
    label: t('common.delete'),
    onPress: () => setDeleting(true),
  };

  const trouble = failure && (
    <Callout
      tone="error"
      text={`${t(`failure.${failure}`)} ${area.copy ? t('areas.oldCopyWorks') : ''}`.trim()}
      action={{ label: t('common.retry'), onPress: restart.begin }}
    />
  );

  return (
    <>
      <ActionCard
        testID="area-row"
        name={name}
        hint={t('areas.showOnMap')}
        actions={download ? [remove] : [refresh, remove]}
        onPress={() => onShow(area)}
        footer={download ? <DownloadProgress download={download} /> : trouble}
      >
        <View style={layout.fill}>
          <Label variant="heading">{name}</Label>
          <Label variant="small" quiet>
            {contents.filter(Boolean).join(' · ')}
          </Label>
          {!download && (
            <View style={[layout.row, styles.status]}>
              <AreaStatusTag status={area.status} />
              <Label variant="small" quiet>
                {figures.filter(Boolean).join(' · ')}
              </Label>
            </View>
          )}
        </View>
      </ActionCard>
      {restart.dialog}
      {isDeleting && (
        <DeleteDialog
          title={t('areas.deleteTitle', { name })}
          text={t('areas.deleteText')}
          onDelete={() => guard(downloads.remove(area.id))}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ status: { marginTop: space.s, flexWrap: 'wrap' } });
