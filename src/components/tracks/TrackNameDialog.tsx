import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTrackWrite } from '../../hooks/useTracks';
import { readTrackName } from '../../lib/track';
import { layout } from '../../styles/theme';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Dialog } from '../common/Dialog';
import { Label } from '../common/Label';
import { TextField } from '../common/TextField';

interface Props {
  title: string;
  initialName: string;
  save(name: string): Promise<void>;
  /** Offered, with a confirmation, for a track that has never been saved. */
  discard?(): Promise<void>;
  onDone(): void;
  onCancel(): void;
}

export function TrackNameDialog({ title, initialName, save, discard, onDone, onCancel }: Props) {
  const { t } = useTranslation();
  const write = useTrackWrite();
  const [typed, setTyped] = useState(initialName);
  const [wasSubmitted, setSubmitted] = useState(false);
  const [isDiscarding, setDiscarding] = useState(false);
  const { name, fault } = readTrackName(typed);
  const failure = write.isError && <Callout tone="error" text={t('common.notSaved')} />;

  function submit() {
    setSubmitted(true);
    if (!fault) {
      write.mutate(() => save(name), { onSuccess: onDone });
    }
  }

  if (discard && isDiscarding) {
    return (
      <Dialog
        title={t('field.discardTitle')}
        text={t('field.discardText')}
        onCancel={() => setDiscarding(false)}
      >
        {failure}
        <Button
          kind="danger"
          label={t('field.discard')}
          onPress={() => write.mutate(discard, { onSuccess: onDone })}
        />
      </Dialog>
    );
  }
  return (
    <Dialog title={title} onCancel={onCancel}>
      <View style={layout.stack}>
        <Label variant="smallStrong" quiet>
          {t('tracks.name')}
        </Label>
        <TextField
          label={t('tracks.name')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={submit}
          enterKeyHint="done"
          autoFocus
          selectTextOnFocus
        />
        {fault && (wasSubmitted || fault === 'longName') && (
          <Callout tone="error" text={t(`tracks.${fault}`)} />
        )}
        {failure}
      </View>
      <Button label={t('common.save')} busy={write.isPending} onPress={submit} />
      {discard && (
        <Button kind="danger" label={t('field.discard')} onPress={() => setDiscarding(true)} />
      )}
    </Dialog>
  );
}
