import type BottomSheet from '@gorhom/bottom-sheet';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useHeight } from '../../hooks/useHeight';
import type { ParcelLookup } from '../../hooks/useParcelLookup';
import { provinceOf } from '../../lib/provinces';
import type { LookupState } from '../../services/parcels/lookup';
import { space, themed } from '../../styles/theme';
import { ChevronDownIcon, ChevronUpIcon } from '../common/icons';
import { Label } from '../common/Label';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { ParcelActions } from './ParcelActions';
import { ParcelFacts } from './ParcelFacts';
import { ParcelHeading } from './ParcelHeading';
import { ParcelSummary } from './ParcelSummary';

interface Props {
  lookup: ParcelLookup;
  state: LookupState;
  tallest: number;
  bottomInset?: number;
  /** How much of the map the sheet hides. */
  onCover(height: number): void;
  onCentre(): void;
  onDownload(municipalityCode: string): void;
}

/** On a small phone the actions wait below the fold, so that the parcel stays in sight. */
const MOST_SHARE_WITH_ACTIONS = 0.72;

export function ParcelSheet({
  lookup,
  state,
  tallest,
  bottomInset = 0,
  onCover,
  onCentre,
  onDownload,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const sheet = useRef<BottomSheet>(null);
  const [snapIndex, setSnapIndex] = useState(0);
  const [answerHeight, measureAnswer] = useHeight(80);
  const [actionsHeight, measureActions] = useHeight();
  const [footerHeight, measureFooter] = useHeight();
  const { verdict, point } = lookup;
  const { parcel } = state;

  const essential = answerHeight + footerHeight;
  const hasRoomForActions = essential + actionsHeight <= tallest * MOST_SHARE_WITH_ACTIONS;
  const lowest = Math.min(
    tallest,
    essential + (parcel && hasRoomForActions ? actionsHeight + space.gutter : 0),
  );
  const canGrow = !!parcel && lowest < tallest;
  const snapPoints = useMemo(
    () => (canGrow ? [lowest, tallest] : [lowest]),
    [canGrow, lowest, tallest],
  );
  const isExpanded = canGrow && snapIndex > 0;

  useEffect(() => onCover(isExpanded ? tallest : lowest), [onCover, isExpanded, tallest, lowest]);

  return (
    <View
      testID="parcel-sheet"
      role="region"
      aria-label={t('parcel.sheet')}
      style={[styles.frame, { height: tallest }]}
    >
      <Sheet
        ref={sheet}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        onChange={setSnapIndex}
        onClose={lookup.close}
      >
        <BottomSheetScrollView contentContainerStyle={{ paddingBottom: footerHeight }}>
          <View onLayout={measureAnswer}>
            <ParcelHeading state={state} verdict={verdict} onClose={lookup.close} />
            <ParcelSummary state={state} verdict={verdict} onAsk={lookup.ask} />
            {parcel ? (
              <ListRow
                title={
                  [parcel.municipality, provinceOf(parcel.municipalityCode ?? '')?.name]
                    .filter(Boolean)
                    .join(', ') || parcel.reference
                }
                hint={t(`parcel.origin.${parcel.origin}`, { date: format.date(parcel.dataDate) })}
                trailing={
                  <Label variant="small" quiet>
                    {t(isExpanded ? 'parcel.collapse' : 'parcel.expand')}
                  </Label>
                }
                endIcon={isExpanded ? ChevronDownIcon : ChevronUpIcon}
                aria-expanded={isExpanded}
                onPress={() => canGrow && sheet.current?.snapToIndex(isExpanded ? 0 : 1)}
                style={styles.whereabouts}
              />
            ) : (
              <View style={styles.gap} />
            )}
          </View>
          {parcel && (
            <>
              <View onLayout={measureActions}>
                <ParcelActions
                  parcel={parcel}
                  point={point}
                  onDownload={onDownload}
                  onCentre={() => {
                    sheet.current?.snapToIndex(0);
                    onCentre();
                  }}
                />
              </View>
              <View style={styles.gap} />
              <ParcelFacts parcel={parcel} point={point} />
            </>
          )}
        </BottomSheetScrollView>
      </Sheet>
      {/* Outside the sheet, so that it shows at every height. */}
      <View
        onLayout={measureFooter}
        style={[styles.footer, { paddingBottom: space.s + bottomInset }]}
      >
        <Label variant="fine" quiet centred maxFontSizeMultiplier={1.3}>
          {t('parcel.disclaimer')}
        </Label>
      </View>
    </View>
  );
}

const useStyles = themed(theme => ({
  frame: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  whereabouts: { marginHorizontal: space.m, marginTop: space.half },
  gap: { height: space.m },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: space.s,
    backgroundColor: theme.surface,
    borderTopWidth: 1,
    borderColor: theme.border,
  },
}));
