import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useApp } from '../../context/AppContext';
import { useAreaOf, useRefusal } from '../../hooks/useAreas';
import { useFormat } from '../../hooks/useFormat';
import { metresPerDp } from '../../lib/camera';
import {
  estimateImagery,
  IMAGERY_ZOOMS,
  LARGEST_IMAGERY_BYTES,
  type Refusal,
} from '../../lib/downloadSize';
import { centreOf } from '../../lib/geo';
import { provinceOf } from '../../lib/provinces';
import type { Municipality } from '../../ports/cadastre';
import { layout, useTheme } from '../../styles/theme';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { CheckIcon, CloudDownloadIcon } from '../common/icons';
import { Label } from '../common/Label';
import { ListRow } from '../common/ListRow';
import { PageFooter } from '../common/PageFooter';
import { Panel } from '../common/Panel';
import { Segments } from '../common/Segments';
import { SwitchRow } from '../common/SwitchRow';
import { useMobileDataConsent } from './useMobileDataConsent';

const USUAL_ZOOM = 17;

export function DownloadForm({
  municipality,
  onStarted,
}: {
  municipality: Municipality;
  onStarted(): void;
}) {
  const { t } = useTranslation();
  const { downloads } = useApp();
  const { accent } = useTheme();
  const format = useFormat();
  const { code, name, bounds } = municipality;
  const existing = useAreaOf(code);
  const heldZoom = existing?.imageryZoom ?? null;
  const [withImagery, setWithImagery] = useState(heldZoom !== null);
  const [maxZoom, setMaxZoom] = useState(heldZoom ?? USUAL_ZOOM);

  const zoom = withImagery ? maxZoom : null;
  const estimate = estimateImagery({ bounds, zoom, heldZoom });
  const refusal = useRefusal(municipality, zoom);
  const start = useMutation({
    mutationFn: (mayUseMobileData: boolean) =>
      downloads.start(municipality, zoom, mayUseMobileData),
    onSuccess: onStarted,
  });
  const consent = useMobileDataConsent(start.mutate);

  async function startIfItFits() {
    if (!(await refusal.refetch()).data) {
      consent.begin();
    }
  }

  const explain = ({ reason, estimateBytes, neededBytes, freeBytes, zoomThatFits }: Refusal) =>
    [
      t(`areas.${reason}`, {
        estimate: format.bytes(estimateBytes),
        needed: format.bytes(neededBytes),
        free: format.bytes(freeBytes),
        limit: format.bytes(LARGEST_IMAGERY_BYTES),
      }),
      zoomThatFits ? t('areas.zoomFits', { zoom: zoomThatFits }) : t('areas.nothingFits'),
    ].join(' ');

  return (
    <>
      <ScrollView contentContainerStyle={layout.page}>
        <View>
          <Label variant="display" role="heading">
            {name}
          </Label>
          <Label quiet>{provinceOf(code)?.name}</Label>
        </View>
        {existing?.copy && !start.isSuccess && (
          <Callout tone="caution" text={t('areas.alreadyHeld')} />
        )}
        <Panel>
          <ListRow
            title={t('areas.parcels')}
            hint={t('areas.parcelsHint')}
            trailing={<CheckIcon color={accent} />}
          />
          <SwitchRow
            title={t('areas.imagery')}
            hint={t('areas.imageryHint')}
            value={withImagery}
            disabled={heldZoom !== null}
            onChange={setWithImagery}
          />
          {withImagery && (
            <>
              <Segments
                label={t('areas.maxZoom')}
                options={IMAGERY_ZOOMS.filter(level => level >= (heldZoom ?? 0))}
                value={maxZoom}
                nameOf={String}
                onChange={setMaxZoom}
              />
              <Label variant="small" quiet>
                {t('areas.zoomHint', {
                  size: format.metres(metresPerDp(centreOf(bounds), maxZoom), 1),
                })}
              </Label>
            </>
          )}
        </Panel>
      </ScrollView>
      <PageFooter>
        {refusal.data && <Callout tone="error" text={explain(refusal.data)} />}
        {start.isError && <Callout tone="error" text={t('common.notSaved')} />}
        <View aria-live="polite" style={layout.row}>
          <Label quiet style={layout.fill}>
            {t('areas.estimate')}
          </Label>
          <Label variant="strong" style={layout.shrink}>
            {estimate > 0
              ? t('areas.plusParcels', { size: format.bytes(estimate) })
              : t('areas.parcelsOnly')}
          </Label>
        </View>
        <Button
          testID="download-start"
          icon={CloudDownloadIcon}
          label={t('areas.start')}
          busy={start.isPending}
          onPress={startIfItFits}
        />
      </PageFooter>
      {consent.dialog}
    </>
  );
}
