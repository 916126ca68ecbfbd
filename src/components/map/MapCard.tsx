import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackToClose } from '../../hooks/useDevice';
import { useAnnouncement } from '../../hooks/useFeedback';
import { space, useTheme } from '../../styles/theme';
import { IconButton } from '../common/IconButton';
import { type Icon, XIcon } from '../common/icons';
import { ListRow } from '../common/ListRow';
import { Panel } from '../common/Panel';

interface Props {
  icon: Icon;
  title: string;
  hint?: string;
  closeLabel: string;
  onClose(): void;
  /** A row of buttons. */
  children: ReactNode;
}

export function MapCard({ icon: Glyph, title, hint, closeLabel, onClose, children }: Props) {
  useBackToClose(onClose);
  useAnnouncement(title);
  return (
    <Panel floating style={styles.card}>
      <ListRow
        leading={<Glyph size={22} color={useTheme().accent} />}
        title={title}
        hint={hint}
        trailing={
          <IconButton icon={XIcon} label={closeLabel} onPress={onClose} style={styles.close} />
        }
      />
      <View style={styles.buttons}>{children}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.gutter, paddingTop: space.half, gap: space.half },
  close: { marginHorizontal: -space.s },
  buttons: { flexDirection: 'row', gap: space.s },
});
