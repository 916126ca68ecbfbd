import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHeight } from '../../hooks/useHeight';
import { layout, space } from '../../styles/theme';
import { IconButton } from '../common/IconButton';
import { XIcon } from '../common/icons';
import { Label } from '../common/Label';
import { Sheet } from '../common/Sheet';

export interface MapSheetProps {
  tallest: number;
  /** How much of the map the sheet hides. */
  onCover(height: number): void;
  onClose(): void;
}

/** The sheet takes only clearly vertical drags, leaving sideways ones to a slider. */
const DRAG_SLOP: [number, number] = [-10, 10];

export function TitledSheet({
  title,
  tallest,
  onCover,
  onClose,
  children,
}: MapSheetProps & { title: string; children: ReactNode }) {
  const { t } = useTranslation();
  const [contentHeight, measure] = useHeight(tallest / 2);
  const height = Math.min(tallest, contentHeight);
  useEffect(() => onCover(height), [onCover, height]);
  return (
    <Sheet
      snapPoints={useMemo(() => [height], [height])}
      enableDynamicSizing={false}
      activeOffsetY={DRAG_SLOP}
      failOffsetX={DRAG_SLOP}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View role="region" aria-label={title} onLayout={measure} style={styles.content}>
          <View style={layout.row}>
            <Label variant="title" role="heading" style={layout.fill}>
              {title}
            </Label>
            <IconButton
              icon={XIcon}
              label={t('common.close')}
              onPress={onClose}
              style={styles.close}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.m, paddingTop: space.s, gap: space.half },
  close: { marginRight: -space.gutter },
});
