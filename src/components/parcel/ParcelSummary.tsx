import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { remarksOn, type Verdict } from '../../lib/verdict';
import type { LookupState, Question } from '../../services/parcels/lookup';
import { layout, space } from '../../styles/theme';
import { Callout } from '../common/Callout';
import { Label } from '../common/Label';
import { Spinner } from '../common/Spinner';
import { ClassBadge } from './ClassBadge';
import { NeighbourChips } from './NeighbourChips';

interface Props {
  state: LookupState;
  verdict: Verdict | null;
  onAsk(question: Question): void;
}

/** What the answer rests on, and anything that should make the user think twice. */
export function ParcelSummary({ state, verdict, onAsk }: Props) {
  const { t } = useTranslation();
  const { question, parcel, absence, failure, busy } = state;
  const others = state.neighbours.filter(({ reference }) => reference !== parcel?.reference);
  const explanation = verdict
    ? t(`parcel.basis.${verdict.basis}`)
    : absence && t(`parcel.absence.${absence}.text`);

  return (
    <>
      {explanation && (
        <View style={[layout.row, styles.line]}>
          <Label variant={verdict ? 'small' : 'body'} quiet style={layout.fill}>
            {explanation}
          </Label>
          {busy && <Spinner />}
        </View>
      )}
      {verdict?.basis === 'recordOverNumber' && (
        <View style={[layout.row, styles.line]}>
          <Label variant="small" quiet maxFontSizeMultiplier={1.2}>
            {t('parcel.facts.byNumber')}
          </Label>
          <ClassBadge ground={verdict.byNumber} size={22} />
          <Label variant="smallStrong" style={layout.shrink}>
            {t(`classes.${verdict.byNumber}`)}
          </Label>
        </View>
      )}
      {others.length > 0 && (
        <NeighbourChips
          neighbours={others}
          onChoose={reference => onAsk({ spot: question.spot, reference })}
        />
      )}
      {parcel &&
        remarksOn(parcel.reference, parcel.placeName).map(remark => (
          <View key={remark} style={styles.line}>
            <Callout tone="caution" text={t(`parcel.remarks.${remark}`)} />
          </View>
        ))}
      {failure && (
        <View style={styles.line}>
          <Callout
            tone="error"
            text={`${parcel ? t('parcel.partlyFailed') : ''} ${t(`failure.${failure}`)}`.trim()}
            action={{ label: t('common.retry'), onPress: () => onAsk(question) }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { marginHorizontal: space.m, marginTop: space.s, minHeight: 20 },
});
