import { useTranslation } from 'react-i18next';
import { FilteredList } from '../components/areas/FilteredList';
import { ChevronRightIcon } from '../components/common/icons';
import { ListRow } from '../components/common/ListRow';
import { PROVINCES } from '../lib/provinces';
import { sortByName } from '../lib/text';
import type { StackProps } from './routes';

const BY_NAME = sortByName(PROVINCES);

export function ProvincesScreen({ navigation }: StackProps<'Provinces'>) {
  const { t } = useTranslation();
  return (
    <FilteredList
      label={t('areas.filterProvinces')}
      items={BY_NAME}
      renderRow={({ code, name, offices }) =>
        offices.length > 0 ? (
          <ListRow
            title={name}
            endIcon={ChevronRightIcon}
            onPress={() => navigation.navigate('Municipalities', { provinceCode: code, name })}
          />
        ) : (
          <ListRow title={name} hint={t('areas.ownCadastre')} />
        )
      }
    />
  );
}
