import { useTranslation } from 'react-i18next';
import type { SearchResult } from '../../hooks/useSearch';
import { writeCoordinates } from '../../lib/coordinateText';
import { readRural } from '../../lib/reference';
import { useTheme } from '../../styles/theme';
import { CrosshairIcon, LandPlotIcon, MapPinIcon } from '../common/icons';
import { ListRow } from '../common/ListRow';

export function SearchResultRow({ result, onPress }: { result: SearchResult; onPress(): void }) {
  const { t } = useTranslation();

  function describe() {
    if (result.kind === 'reference') {
      const rural = readRural(result.reference);
      return {
        Glyph: LandPlotIcon,
        title: result.reference,
        hint: rural ? t('parcel.numbers', { ...rural }) : t('search.reference'),
      };
    }
    if (result.kind === 'point') {
      return {
        Glyph: CrosshairIcon,
        title: writeCoordinates(result.point, 'latlon'),
        hint: writeCoordinates(result.point, 'utm'),
      };
    }
    const { name, kind, municipality, province } = result.place;
    const hint = [t(`search.kinds.${kind}`), municipality !== name && municipality, province]
      .filter(Boolean)
      .join(' · ');
    return { Glyph: MapPinIcon, title: name, hint };
  }

  const { Glyph, ...words } = describe();
  return (
    <ListRow
      testID="search-result"
      leading={<Glyph size={20} color={useTheme().accent} />}
      onPress={onPress}
      {...words}
    />
  );
}
