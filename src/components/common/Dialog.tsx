import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { radius, SCRIM, space } from '../../styles/theme';
import { Button } from './Button';
import { Label } from './Label';
import { Panel } from './Panel';

interface Props {
  title: string;
  text?: string;
  /** Fields and buttons. Cancel is added beneath them. */
  children: ReactNode;
  onCancel(): void;
}

export function Dialog({ title, text, children, onCancel }: Props) {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
          <Panel style={styles.card}>
            <Label variant="title" role="heading">
              {title}
            </Label>
            {text && <Label quiet>{text}</Label>}
            {children}
            <Button kind="plain" label={t('common.cancel')} onPress={onCancel} />
          </Panel>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.m,
    paddingVertical: space.xl,
  },
  card: {
    width: '100%',
    maxWidth: 360,
    padding: space.l,
    paddingBottom: space.gutter,
    borderRadius: radius.sheet,
  },
});
