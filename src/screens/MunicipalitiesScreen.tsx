import { useTranslation } from 'react-i18next';
import { FilteredList } from '../components/areas/FilteredList';
import { WithMunicipalities } from '../components/areas/WithMunicipalities';
import { ChevronRightIcon } from '../components/common/icons';
import { ListRow } from '../components/common/ListRow';
import { useAreas } from '../hooks/useAreas';
import { PROVINCES } from '../lib/provinces';
import type { StackProps } from './routes';

export function MunicipalitiesScreen({ navigation, route }: StackProps<'Municipalities'>) {
  const { t } = useTranslation();
  const areas = useAreas();
  return (
    <WithMunicipalities province={PROVINCES.find(({ code }) => code === route.params.provinceCode)}>
      {municipalities => (
        <FilteredList
          label={t('areas.filterMunicipalities')}
          items={municipalities}
          renderRow={({ code, name }) => (
            <ListRow
              title={name}
              hint={
                areas.some(area => area.copy && area.municipalityCode === code) &&
                t('areas.downloaded')
              }
              endIcon={ChevronRightIcon}
              onPress={() => navigation.navigate('AddArea', { municipalityCode: code })}
            />
          )}
        />
      )}
    </WithMunicipalities>
  );
}
