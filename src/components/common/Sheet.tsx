import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import type { Ref } from 'react';
import { useBackToClose } from '../../hooks/useDevice';
import { radius, SHADOW, themed } from '../../styles/theme';

const SLIDE = { duration: 200 };

type Props = BottomSheetProps & { ref?: Ref<BottomSheet>; onClose(): void };

/** A sheet over the map, open for as long as it is mounted. The map stays live above it. */
export function Sheet(props: Props) {
  useBackToClose(props.onClose);
  return (
    <BottomSheet
      enablePanDownToClose
      enableOverDrag={false}
      animationConfigs={SLIDE}
      handleComponent={null}
      backgroundComponent={null}
      // By default the library presents the whole sheet as one slider, labelled in English.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={useStyles().sheet}
      {...props}
    />
  );
}

const useStyles = themed(theme => ({
  sheet: {
    backgroundColor: theme.floating,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: SHADOW,
    overflow: 'hidden',
  },
}));
